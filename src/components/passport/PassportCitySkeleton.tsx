import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function PassportCitySkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={288} radius="extraLarge" />
      <Skeleton width={96} height={22} />
      <Skeleton height={140} radius="large" />
      <Skeleton width={96} height={22} />
      <Skeleton height={100} radius="large" />
    </SkeletonGroup>
  );
}
