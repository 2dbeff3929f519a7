import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  type ThemeColors,
} from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Appearance } from '../../theme/ThemeProvider';
import { AppText } from '../ui/AppText';
import { TileRow } from '../ui/TileRow';
import { Touchable } from '../ui/Touchable';

const APPEARANCES = ['system', 'light', 'dark'] as const;

/** The palettes that a preview shows side by side. */
const PALETTES_BY_APPEARANCE: Record<Appearance, ThemeColors[]> = {
  system: [LIGHT_COLORS, DARK_COLORS],
  light: [LIGHT_COLORS],
  dark: [DARK_COLORS],
};

/** A heading, a hero card and a button, in miniature. */
function ScreenMiniature({ palette }: { palette: ThemeColors }) {
  const styles = useStyles();

  return (
    <View style={[styles.miniature, { backgroundColor: palette.surface }]}>
      <View style={[styles.heading, { backgroundColor: palette.onSurface }]} />
      <View
        style={[styles.card, { backgroundColor: palette.primaryContainer }]}
      />
      <View style={[styles.button, { backgroundColor: palette.primary }]} />
    </View>
  );
}

interface AppearancePickerProps {
  value: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearancePicker({ value, onChange }: AppearancePickerProps) {
  const { t } = useTranslation('settings');
  const styles = useStyles();

  return (
    <View
      role="radiogroup"
      aria-label={t('appearance.title')}
      style={styles.group}
    >
      <TileRow minColumnWidth={70}>
        {APPEARANCES.map(appearance => {
          const isSelected = appearance === value;
          return (
            <Touchable
              key={appearance}
              accessibilityRole="radio"
              aria-checked={isSelected}
              onPress={() => onChange(appearance)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={styles.preview}>
                  {PALETTES_BY_APPEARANCE[appearance].map(palette => (
                    <ScreenMiniature key={palette.surface} palette={palette} />
                  ))}
                </View>
              </View>
              <AppText
                variant="labelMedium"
                align="center"
                isMuted={!isSelected}
              >
                {t(`appearance.${appearance}`)}
              </AppText>
            </Touchable>
          );
        })}
      </TileRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  group: { paddingVertical: spacing.md },
  option: { gap: spacing.xs },
  ring: {
    padding: spacing.xxs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  preview: {
    flexDirection: 'row',
    height: 76,
    overflow: 'hidden',
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  miniature: { flex: 1, gap: 5, padding: spacing.sm },
  heading: { width: '55%', height: 5, borderRadius: radius.full },
  card: { flex: 1, borderRadius: 6 },
  button: { height: 9, borderRadius: radius.full },
}));
