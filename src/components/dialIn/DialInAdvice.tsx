import type { NumberedAttempt } from '../../../domain/dialIn/types';
import type { Resource } from '../../hooks/data/resource';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { Stack } from '../ui/Stack';
import { ShotSuggestionCard } from './ShotSuggestionCard';
import { TargetCard } from './TargetCard';

/** The suggestion after the last of `attempts`, or the target when there is none to show. */
export function DialInAdvice({
  attempts: { data, errorReason },
}: {
  attempts: Resource<NumberedAttempt[]>;
}) {
  const latestAttempt = data?.at(-1);

  if (latestAttempt) {
    return <ShotSuggestionCard attempt={latestAttempt} />;
  }
  const isLoading = data === undefined && errorReason === undefined;
  return isLoading ? <AdviceSkeleton /> : <TargetCard />;
}

function AdviceSkeleton() {
  return (
    <SkeletonGroup>
      <Card isHero>
        <Row gap="md">
          <Skeleton width={56} height={56} radius="field" />
          <Stack gap="sm" isExpanded>
            <Skeleton width="40%" height={12} />
            <Skeleton width="70%" height={24} />
          </Stack>
        </Row>
        <Skeleton height={13} />
        <Skeleton width="65%" height={13} />
      </Card>
    </SkeletonGroup>
  );
}
