import { millisecondsInSecond } from 'date-fns/constants';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  getStepDurationMs,
  type BrewSession,
} from '../../../../domain/recipes/brewSession';
import { formatDuration } from '../../../../domain/shared/formatDuration';
import { SPACING } from '../../../theme/metrics';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { CountdownRing } from './CountdownRing';

const MAX_RING_SIZE = 270;
const RING_HEIGHT_RATIO = 0.35;
const RING_CONTENT_RATIO = 0.8;
/** In points at the default text size. In a lower window the ring would push the instruction out of view. */
const MIN_WINDOW_HEIGHT_FOR_RING = 540;
const ROW_TILE_SIZE = 64;
const MAX_LABEL_FONT_SCALE = 1.4;
/** The longest time that fits the ring in the display size. */
const MAX_LARGE_TIME_LENGTH = '59:59'.length;

interface CountdownDialProps {
  session: BrewSession;
  remainingMs: number;
  stepLabel: string;
  statusLabel: string;
}

/** The remaining time of a step: inside a ring or, where the window is too low for that, in one row. */
export function CountdownDial({
  session,
  remainingMs,
  stepLabel,
  statusLabel,
}: CountdownDialProps) {
  const { height } = useSafeAreaFrame();
  const hasRing =
    height / useWindowDimensions().fontScale >= MIN_WINDOW_HEIGHT_FOR_RING;
  const ringSize = Math.min(MAX_RING_SIZE, height * RING_HEIGHT_RATIO);
  const durationMs = getStepDurationMs(session);
  const isTimed = durationMs > 0;
  const isPaused = session.status === 'paused';
  const remainingTime = formatDuration(
    Math.ceil(remainingMs / millisecondsInSecond),
  );
  const labelProps = {
    align: hasRing ? 'center' : 'right',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;

  const step = (
    <AppText {...labelProps} variant="overline">
      {stepLabel}
    </AppText>
  );
  const time = isTimed ? (
    <AppText
      role="timer"
      isMuted={isPaused}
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
    <BrewMethodTile
      method={session.recipe.method}
      size={hasRing ? ringSize / 3 : ROW_TILE_SIZE}
    />
  );
  const status = (
    <AppText {...labelProps} isMuted color={isPaused ? 'secondary' : undefined}>
      {statusLabel}
    </AppText>
  );

  if (!hasRing) {
    return (
      <Row gap="md">
        {time}
        <Stack gap="none" isExpanded>
          {step}
          {status}
        </Stack>
      </Row>
    );
  }
  return (
    <Stack align="center" style={styles.ring}>
      <CountdownRing
        size={ringSize}
        remainingMs={remainingMs}
        durationMs={durationMs}
        isRunning={session.status === 'running'}
      >
        <Stack
          gap={isTimed ? 'none' : 'md'}
          align="center"
          style={{ maxWidth: ringSize * RING_CONTENT_RATIO }}
        >
          {step}
          {time}
          {status}
        </Stack>
      </CountdownRing>
    </Stack>
  );
}

const styles = StyleSheet.create({
  ring: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
