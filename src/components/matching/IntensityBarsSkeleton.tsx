import { INTENSITIES, SENSORY_AXES } from '../../../domain/beans/types';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';

/** Needs a `SkeletonGroup` around it. */
export function IntensityBarsSkeleton() {
  return (
    <Stack gap="lg">
      {SENSORY_AXES.map(axis => (
        <Row key={axis} gap="xl">
          <Skeleton width={72} height={12} />
          <Row gap="xs" isExpanded>
            {INTENSITIES.map(intensity => (
              <Stack key={intensity} isExpanded>
                <Skeleton height={10} radius="full" />
              </Stack>
            ))}
          </Row>
        </Row>
      ))}
    </Stack>
  );
}
