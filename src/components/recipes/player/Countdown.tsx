import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import {
  getBrewElapsedMs,
  getStepDurationMs,
  getStepRemainingMs,
  type BrewSession,
} from '../../../../domain/recipes/brewSession';
import { computeTotalSeconds } from '../../../../domain/recipes/recipeAmounts';
import { formatDuration } from '../../../../domain/shared/formatDuration';
import { useTickingTime } from '../../../hooks/time/useTickingTime';
import { Stack } from '../../ui/Stack';
import { StepProgress } from '../../ui/StepProgress';
import { CountdownDial } from './CountdownDial';

/** The only part of the player that re-renders on a tick. */
export function Countdown({ session }: { session: BrewSession }) {
  const { t } = useTranslation('recipes');
  const { recipe, stepIndex, status } = session;
  const stepCount = recipe.steps.length;
  const durationMs = getStepDurationMs(session);
  const isTimed = durationMs > 0;
  const now = useTickingTime(
    status === 'running' && isTimed ? session.stepStartedAt : null,
  );
  const remainingMs = getStepRemainingMs(session, now);

  function getStatusLabel(): string {
    if (status === 'paused') {
      return t('player.paused');
    }
    if (!isTimed) {
      return t('player.untimed');
    }
    return t('player.elapsedOf', {
      elapsed: formatDuration(
        Math.floor(getBrewElapsedMs(session, now) / millisecondsInSecond),
      ),
      total: formatDuration(computeTotalSeconds(recipe.steps)),
    });
  }

  return (
    <Stack gap="sm">
      <StepProgress
        stepIndex={stepIndex}
        stepCount={stepCount}
        stepProgress={isTimed ? 1 - remainingMs / durationMs : 0}
        color="secondary"
        hasLabel={false}
      />
      <CountdownDial
        session={session}
        remainingMs={remainingMs}
        stepLabel={t('player.stepOf', { step: stepIndex + 1, stepCount })}
        statusLabel={getStatusLabel()}
      />
    </Stack>
  );
}
