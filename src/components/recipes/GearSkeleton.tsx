import { range } from 'es-toolkit';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const TILE_COUNT = 9;

export function GearSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton width="75%" height={28} />
      <Skeleton width="90%" height={14} />
      <Skeleton height={52} radius="field" />
      <Row justify="space-between" isWrapping>
        {range(TILE_COUNT).map(index => (
          <Skeleton key={index} width="31%" height={106} radius="large" />
        ))}
      </Row>
    </SkeletonGroup>
  );
}
