import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

export function PassportSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={120} radius="extraLarge" />
      <Skeleton width={96} height={22} />
      <Skeleton height={256} radius="large" />
      <Skeleton width={96} height={22} />
      <Row justify="space-around">
        {[0, 1, 2].map(index => (
          <Skeleton key={index} width={72} height={72} radius="full" />
        ))}
      </Row>
    </SkeletonGroup>
  );
}
