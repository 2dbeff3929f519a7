import { uniq } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from '../../../domain/shared/languages';
import { getDeviceLanguage } from '../../i18n/deviceLocale';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TileRow } from '../ui/TileRow';
import { Touchable } from '../ui/Touchable';

interface LanguageGridProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageGrid({ value, onChange }: LanguageGridProps) {
  const styles = useStyles();
  // The default selection is then in view without scrolling.
  const languages = uniq([getDeviceLanguage(), ...LANGUAGES]);
  return (
    <View role="radiogroup">
      <TileRow>
        {languages.map(language => {
          const isSelected = language === value;
          return (
            <Touchable
              key={language}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={language}
              onPress={() => onChange(language)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText
                variant="labelLarge"
                color={isSelected ? 'onPrimary' : 'onSurface'}
                style={styles.name}
              >
                {LANGUAGE_NAMES[language]}
              </AppText>
              {isSelected && <Icon icon={Check} color="onPrimary" />}
            </Touchable>
          );
        })}
      </TileRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.medium,
    backgroundColor: colors.surfaceContainerLowest,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  name: { flex: 1 },
}));
