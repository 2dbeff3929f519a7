import { INTENSITIES } from '../../../domain/beans/types';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';

export function QuestionnaireSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="90%" height={30} />
      <Skeleton width="45%" height={30} />
      <Skeleton width="80%" height={16} />
      {INTENSITIES.map(intensity => (
        <Card key={intensity} padding="md">
          <Row gap="md">
            <Skeleton width={48} height={48} radius="field" />
            <Stack gap="sm" isExpanded>
              <Skeleton width="35%" height={16} />
              <Skeleton width="60%" height={12} />
            </Stack>
          </Row>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
