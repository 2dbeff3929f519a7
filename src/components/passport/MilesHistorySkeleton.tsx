import { range } from 'es-toolkit';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

export function MilesHistorySkeleton() {
  return (
    <Stack gap="lg">
      <SkeletonGroup gap="lg">
        <Skeleton height={120} radius="extraLarge" />
        <Skeleton width={120} height={22} />
        <Row justify="space-around">
          {range(3).map(index => (
            <Skeleton key={index} width={80} height={80} radius="full" />
          ))}
        </Row>
        <Skeleton width={96} height={22} />
      </SkeletonGroup>
      <ListSkeleton rowCount={4} />
    </Stack>
  );
}
