import { range } from 'es-toolkit';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

interface ListSkeletonProps {
  rowCount?: number;
  hasGutter?: boolean;
}

export function ListSkeleton({ rowCount = 5, hasGutter }: ListSkeletonProps) {
  return (
    <SkeletonGroup hasGutter={hasGutter}>
      {range(rowCount).map(index => (
        <Card key={index} padding="md">
          <Row gap="md">
            <Skeleton width={56} height={56} radius="field" />
            <Stack gap="sm" isExpanded>
              <Skeleton width="65%" height={16} />
              <Skeleton width="40%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
