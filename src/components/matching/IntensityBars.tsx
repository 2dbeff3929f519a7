import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  INTENSITIES,
  SENSORY_AXES,
  type SensoryAxis,
  type TasteAttributes,
} from '../../../domain/beans/types';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { TRACK_OPACITY } from '../ui/progressTrack';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useIsLargeText } from '../ui/useIsLargeText';

const SEGMENT_HEIGHT = 10;
const MARKER_SIZE = 18;

interface IntensityBarsProps {
  values: TasteAttributes;
  /** The user's answers, marked on a bean's bars. */
  preferredValues?: TasteAttributes;
}

export function IntensityBars({ values, preferredValues }: IntensityBarsProps) {
  const { t } = useTranslation('matching');
  const isLargeText = useIsLargeText();
  const { colors } = useAppTheme();
  const styles = useStyles();

  function renderAxis(axis: SensoryAxis) {
    const name = upperFirst(t(`attributes.${axis}`));
    const value = values[axis];
    const preferred = preferredValues?.[axis];
    const summary = preferred
      ? t('match.axisComparison', { axis: name, value, preferred })
      : t('match.axisValue', { axis: name, value });

    return (
      <Row key={axis} accessible role="img" aria-label={summary} isWrapping>
        <AppText style={isLargeText ? styles.stackedLabel : styles.label}>
          {name}
        </AppText>
        <Row gap="xs" style={styles.bar}>
          {INTENSITIES.map(intensity => (
            <View
              key={intensity}
              style={[
                styles.segment,
                intensity <= value && styles.filledSegment,
              ]}
            >
              {intensity === preferred && <View style={styles.marker} />}
            </View>
          ))}
        </Row>
      </Row>
    );
  }

  return (
    <Stack gap="sm">
      {SENSORY_AXES.map(renderAxis)}
      {preferredValues && (
        <Row aria-hidden justify="flex-end" isWrapping style={styles.legend}>
          <ColorDot color={colors.secondary} />
          <AppText variant="bodySmall" isMuted style={styles.legendLabel}>
            {t('match.thisBean')}
          </AppText>
          <ColorDot color={colors.accent} />
          <AppText variant="bodySmall" isMuted>
            {t('match.you')}
          </AppText>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  label: { minWidth: 84 },
  stackedLabel: { width: '100%' },
  bar: { flexGrow: 1, flexBasis: 140 },
  segment: {
    flex: 1,
    height: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: applyOpacity(colors.secondary, TRACK_OPACITY),
  },
  filledSegment: { backgroundColor: colors.secondary },
  marker: {
    position: 'absolute',
    right: -spacing.xxs,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.surfaceContainerLowest,
    backgroundColor: colors.accent,
  },
  legend: { paddingTop: spacing.xxs },
  legendLabel: { paddingRight: spacing.sm },
}));
