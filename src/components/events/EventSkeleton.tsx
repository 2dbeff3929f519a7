import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

/** The placeholder of the event screen's content below `EventHero`. */
export function EventSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton width="24%" height={14} />
      <Skeleton width="75%" height={32} />
      <Skeleton height={148} radius="large" />
      <Skeleton width="24%" height={22} />
      <Skeleton height={14} />
      <Skeleton width="70%" height={14} />
    </SkeletonGroup>
  );
}
