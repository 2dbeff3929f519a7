import { range } from 'es-toolkit';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Stack } from '../../ui/Stack';

export function StreakSkeleton() {
  return (
    <SkeletonGroup>
      <Card isHero gap="xxl">
        <Row gap="md">
          <Skeleton width={48} height={48} radius="field" />
          <Stack gap="sm" isExpanded>
            <Skeleton width="60%" height={22} />
            <Skeleton width="80%" height={12} />
          </Stack>
        </Row>
        <Row gap="none" justify="space-between">
          {range(7).map(dayIndex => (
            <Skeleton key={dayIndex} width={32} height={32} radius="full" />
          ))}
        </Row>
        <Skeleton height={56} radius="full" />
      </Card>
    </SkeletonGroup>
  );
}
