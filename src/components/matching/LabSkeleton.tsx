import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function LabSkeleton() {
  return (
    <SkeletonGroup hasGutter>
      <Skeleton height={66} radius="large" />
      <Skeleton height={216} radius="extraLarge" />
      <Skeleton width="80%" height={36} radius="full" />
      <Skeleton height={100} radius="large" />
      <Skeleton height={100} radius="large" />
      <Skeleton height={100} radius="large" />
    </SkeletonGroup>
  );
}
