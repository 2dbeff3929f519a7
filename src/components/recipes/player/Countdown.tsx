import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  getBrewElapsedMs,
  getStepDurationMs,
  getStepRemainingMs,
  type BrewSession,
} from '../../../../domain/recipes/brewSession';
import { computeTotalSeconds } from '../../../../domain/recipes/recipeAmounts';
import { formatDuration } from '../../../../domain/shared/formatDuration';
import { useTickingTime } from '../../../hooks/time/useTickingTime';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { AppText } from '../../ui/AppText';
import { Stack } from '../../ui/Stack';
import { StepProgress } from '../../ui/StepProgress';
import { CountdownRing } from './CountdownRing';

const MAX_RING_SIZE = 270;
const RING_HEIGHT_RATIO = 0.35;
const RING_CONTENT_RATIO = 0.8;
const MAX_RING_FONT_SCALE = 1.4;
/** The longest time that fits the ring in the display size. */
const MAX_LARGE_TIME_LENGTH = '59:59'.length;

/** The only part of the player that re-renders on a tick. */
export function Countdown({ session }: { session: BrewSession }) {
  const { t } = useTranslation('recipes');
  const ringSize = Math.min(
    MAX_RING_SIZE,
    useSafeAreaFrame().height * RING_HEIGHT_RATIO,
  );
  const { recipe, stepIndex } = session;
  const isRunning = session.status === 'running';
  const durationMs = getStepDurationMs(session);
  const isTimed = durationMs > 0;
  const now = useTickingTime(
    isRunning && isTimed ? session.stepStartedAt : null,
  );
  const remainingMs = getStepRemainingMs(session, now);
  const remainingTime = formatDuration(
    Math.ceil(remainingMs / millisecondsInSecond),
  );
  const elapsedText = t('player.elapsedOf', {
    elapsed: formatDuration(
      Math.floor(getBrewElapsedMs(session, now) / millisecondsInSecond),
    ),
    total: formatDuration(computeTotalSeconds(recipe.steps)),
  });
  const stepCount = recipe.steps.length;

  return (
    <Stack gap="xxl">
      <StepProgress
        stepIndex={stepIndex}
        stepCount={stepCount}
        stepProgress={isTimed ? 1 - remainingMs / durationMs : 0}
        color="secondary"
        hasLabel={false}
      />
      <Stack align="center">
        <CountdownRing
          size={ringSize}
          remainingMs={remainingMs}
          durationMs={durationMs}
          isRunning={isRunning}
        >
          <Stack
            gap={isTimed ? 'none' : 'md'}
            align="center"
            style={{ maxWidth: ringSize * RING_CONTENT_RATIO }}
          >
            <AppText
              variant="overline"
              align="center"
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
            >
              {t('player.stepOf', { step: stepIndex + 1, stepCount })}
            </AppText>
            {isTimed ? (
              <AppText
                role="timer"
                isMuted={session.status === 'paused'}
                variant={
                  remainingTime.length > MAX_LARGE_TIME_LENGTH
                    ? 'headlineLarge'
                    : 'displayLarge'
                }
                style={styles.time}
              >
                {remainingTime}
              </AppText>
            ) : (
              <BrewMethodTile method={recipe.method} size={ringSize / 3} />
            )}
            <AppText
              isMuted
              align="center"
              maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
            >
              {isTimed ? elapsedText : t('player.untimed')}
            </AppText>
          </Stack>
        </CountdownRing>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
