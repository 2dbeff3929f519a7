import { range } from 'es-toolkit';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';
import { Stack } from '../../ui/Stack';

const WEEK_COUNT = 5;

export function CalendarSkeleton() {
  return (
    <SkeletonGroup>
      <Card padding="xl" gap="xxl">
        <Stack gap="sm" align="center">
          <Skeleton width="45%" height={22} />
          <Skeleton width="30%" height={12} />
        </Stack>
        {range(WEEK_COUNT).map(weekIndex => (
          <Row key={weekIndex} gap="none" justify="space-between">
            {range(7).map(dayIndex => (
              <Skeleton key={dayIndex} width={32} height={32} />
            ))}
          </Row>
        ))}
      </Card>
      <Skeleton width="55%" height={24} />
      <Skeleton height={84} radius="large" />
    </SkeletonGroup>
  );
}
