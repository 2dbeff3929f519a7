import { xor } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BREW_METHODS,
  type BrewMethod,
} from '../../../domain/brewing/brewMethods';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BrewMethodTile } from '../artwork/BrewMethodTile';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useIsLargeText';

interface MethodsStepProps {
  value: BrewMethod[];
  onChange: (methods: BrewMethod[]) => void;
}

export function MethodsStep({ value, onChange }: MethodsStepProps) {
  const { t } = useTranslation('brewing');
  const isLargeText = useIsLargeText();
  const styles = useStyles();

  return (
    <Row align="stretch" isWrapping>
      {BREW_METHODS.map(method => {
        const isSelected = value.includes(method);
        return (
          <Touchable
            key={method}
            accessibilityRole="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(xor(value, [method]))}
            style={[
              styles.option,
              isLargeText && styles.wideOption,
              isSelected && styles.selected,
            ]}
          >
            <BrewMethodTile method={method} size={56} />
            <AppText variant="labelMedium" align="center">
              {t(`methods.${method}`)}
            </AppText>
            {isSelected && (
              <View style={styles.check}>
                <Icon icon={CircleCheck} size={18} color="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.large,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLowest,
  },
  wideOption: { flexBasis: '45%' },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.secondaryContainer,
  },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
