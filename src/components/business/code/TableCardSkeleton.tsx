import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';

/** The table card over its menu. */
export function TableCardSkeleton() {
  return (
    <SkeletonGroup gap="lg" align="center">
      <Skeleton width="90%" height={452} radius="extraLarge" />
      <Skeleton height={160} radius="large" />
    </SkeletonGroup>
  );
}
