import { range } from 'es-toolkit';
import { Card } from '../ui/Card';
import { MENU_TILE_SIZE } from '../ui/MenuRow';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

/** The placeholder of a titled `ListGroup` of `MenuRow`s. */
export function MenuSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <Skeleton width={96} height={16} />
      <Card gap="lg">
        {range(rowCount).map(index => (
          <Row key={index} gap="md">
            <Skeleton
              width={MENU_TILE_SIZE}
              height={MENU_TILE_SIZE}
              radius="medium"
            />
            <Stack gap="sm" isExpanded>
              <Skeleton width="55%" height={14} />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
