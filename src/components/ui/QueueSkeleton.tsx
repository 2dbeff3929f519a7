import { range } from 'es-toolkit';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

/** Cards that await a decision: a heading, the quoted content and two buttons. */
export function QueueSkeleton({ cardCount = 2 }: { cardCount?: number }) {
  return (
    <SkeletonGroup>
      {range(cardCount).map(index => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={44} height={44} radius="medium" />
            <Stack gap="sm" isExpanded>
              <Skeleton width="60%" height={16} />
              <Skeleton width="35%" height={12} />
            </Stack>
          </Row>
          <Skeleton height={112} radius="large" />
          <Row justify="space-between">
            <Skeleton width="48%" height={44} radius="full" />
            <Skeleton width="48%" height={44} radius="full" />
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
