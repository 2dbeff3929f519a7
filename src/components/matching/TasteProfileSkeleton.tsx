import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';
import { IntensityBarsSkeleton } from './IntensityBarsSkeleton';

export function TasteProfileSkeleton() {
  return (
    <SkeletonGroup hasGutter>
      <Card isHero gap="xl">
        <Row gap="md">
          <Stack isExpanded>
            <Skeleton width="40%" height={12} />
            <Skeleton width="85%" height={28} />
          </Stack>
          <Skeleton width={64} height={64} radius="field" />
        </Row>
        <IntensityBarsSkeleton />
      </Card>
      <Skeleton height={66} radius="large" />
      <Skeleton width="55%" height={22} />
      <Skeleton height={240} radius="large" />
    </SkeletonGroup>
  );
}
