import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

export function DetailSkeleton({ hasGutter }: { hasGutter?: boolean }) {
  return (
    <SkeletonGroup hasGutter={hasGutter}>
      <Skeleton height={180} radius="extraLarge" />
      <Skeleton width="60%" height={28} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="45%" height={14} />
      <Skeleton height={120} radius="large" />
      <Skeleton height={80} radius="large" />
    </SkeletonGroup>
  );
}
