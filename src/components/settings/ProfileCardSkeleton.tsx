import { range } from 'es-toolkit';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

const STAT_COUNT = 4;

export function ProfileCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card isHero gap="xl">
        <Row gap="md">
          <Skeleton width={68} height={68} radius="full" />
          <Stack gap="sm" isExpanded>
            <Skeleton width="70%" height={24} />
            <Skeleton width="50%" height={14} />
          </Stack>
        </Row>
        <Row justify="space-between">
          {range(STAT_COUNT).map(index => (
            <Skeleton key={index} width="18%" height={44} />
          ))}
        </Row>
        <Skeleton height={24} />
      </Card>
    </SkeletonGroup>
  );
}
