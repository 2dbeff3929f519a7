import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { computeBrewRatio } from '../../../domain/brewing/brewRatio';
import {
  isRatioOnTarget,
  isTimeOnTarget,
  RATIO_TOLERANCE,
  TARGET_RATIO,
  TARGET_TIME_RANGE_S,
} from '../../../domain/dialIn/suggestDialIn';
import type { Shot } from '../../../domain/dialIn/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { TRACK_OPACITY } from '../ui/progressTrack';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { getGaugePosition, TARGET_BAND_FRACTION } from './getGaugePosition';

const MIN_GAUGE_WIDTH = 110;
const TRACK_HEIGHT = 8;
const MARKER_SIZE = 18;

const TARGET_RATIO_RANGE = {
  min: TARGET_RATIO - RATIO_TOLERANCE,
  max: TARGET_RATIO + RATIO_TOLERANCE,
};

/** Shows the ratio and the time of `shot` against their targets. */
export function ShotGauges({ shot }: { shot: Shot }) {
  const { t } = useTranslation(['dialIn', 'recipes']);
  const { formatRatio } = useFormatters();
  const { min, max } = TARGET_TIME_RANGE_S;

  return (
    <Row gap="xl" align="flex-end" isWrapping>
      <Gauge
        label={t('recipes:fields.ratio')}
        valueText={formatRatio(computeBrewRatio(shot))}
        targetText={formatRatio(TARGET_RATIO)}
        position={getGaugePosition(
          shot.yieldG / shot.doseG,
          TARGET_RATIO_RANGE,
        )}
        isOnTarget={isRatioOnTarget(shot)}
      />
      <Gauge
        label={t('recipes:fields.time')}
        valueText={t('seconds', { value: shot.timeS })}
        targetText={t('seconds', { value: `${min}–${max}` })}
        position={getGaugePosition(shot.timeS, TARGET_TIME_RANGE_S)}
        isOnTarget={isTimeOnTarget(shot)}
      />
    </Row>
  );
}

interface GaugeProps {
  label: string;
  valueText: string;
  targetText: string;
  /** From 0 to 1. */
  position: number;
  isOnTarget: boolean;
}

function Gauge({
  label,
  valueText,
  targetText,
  position,
  isOnTarget,
}: GaugeProps) {
  const { t } = useTranslation('dialIn');
  const styles = useStyles();
  const flexBasis = MIN_GAUGE_WIDTH * useWindowDimensions().fontScale;

  return (
    <Stack
      gap="sm"
      accessible
      role="img"
      aria-label={`${label}: ${valueText}. ${t('chart.target')}: ${targetText}`}
      style={[styles.gauge, { flexBasis }]}
    >
      <Row justify="space-between">
        <AppText variant="bodySmall">{label}</AppText>
        <AppText variant="labelLarge">{valueText}</AppText>
      </Row>
      <View style={styles.track}>
        <View style={styles.targetBand} />
        <View
          style={[
            styles.marker,
            isOnTarget && styles.onTargetMarker,
            { left: `${position * 100}%` },
          ]}
        />
      </View>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  gauge: { flexGrow: 1, flexShrink: 1, paddingBottom: spacing.xs },
  track: {
    height: TRACK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.onSurface, TRACK_OPACITY),
  },
  targetBand: {
    width: `${TARGET_BAND_FRACTION * 100}%`,
    height: TRACK_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.tertiary,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surfaceContainerLowest,
    backgroundColor: colors.accent,
  },
  onTargetMarker: { backgroundColor: colors.tertiary },
}));
