import { range } from 'es-toolkit';
import { IntensityBarsSkeleton } from '../matching/IntensityBarsSkeleton';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

export function BeanSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Row gap="md">
        <Stack isExpanded>
          <Skeleton width="55%" height={12} />
          <Skeleton width="85%" height={30} />
          <Skeleton width="70%" height={14} />
        </Stack>
        <Skeleton width={84} height={116} />
      </Row>
      <Row gap="xs">
        {range(3).map(index => (
          <Skeleton key={index} width={76} height={24} />
        ))}
      </Row>
      <Card gap="xl">
        <Row gap="md">
          <Skeleton width={56} height={56} radius="full" />
          <Stack gap="sm" isExpanded>
            <Skeleton width="55%" height={20} />
            <Skeleton width="85%" height={12} />
          </Stack>
        </Row>
        <IntensityBarsSkeleton />
      </Card>
      <Skeleton height={78} radius="large" />
      <Skeleton width="35%" height={22} />
      <Skeleton height={56} radius="field" />
    </SkeletonGroup>
  );
}
