import { range } from 'es-toolkit';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { SkeletonGroup } from '../../ui/SkeletonGroup';

const STAT_COUNT = 4;

export function InsightsSkeleton() {
  return (
    <SkeletonGroup>
      <Row>
        <Skeleton width={140} height={36} radius="full" />
        <Skeleton width={80} height={36} radius="full" />
      </Row>
      <Card isHero gap="lg">
        <Skeleton width="50%" height={12} />
        <Row justify="space-between">
          {range(STAT_COUNT).map(index => (
            <Skeleton key={index} width="20%" height={40} />
          ))}
        </Row>
        <Skeleton height={52} radius="full" />
      </Card>
      <Card>
        <Skeleton width="70%" height={22} />
        <Skeleton height={14} />
        <Skeleton height={180} radius="medium" />
      </Card>
      <Skeleton height={96} radius="large" />
    </SkeletonGroup>
  );
}
