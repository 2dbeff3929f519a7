import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { VisitBean } from '../../hooks/checkIn/useVisitBean';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { BeanArtwork } from '../beans/BeanArtwork';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import { Stack } from '../ui/Stack';
import { StarRatingInput } from '../ui/StarRatingInput';
import { Touchable } from '../ui/Touchable';

const OPTION_WIDTH = 96;

export function VisitBeanField({
  beans,
  selectedBean,
  score,
  setScore,
  toggleBean,
}: VisitBean) {
  const { t } = useTranslation('checkIn');
  const width = OPTION_WIDTH * useWindowDimensions().fontScale;
  const styles = useStyles();

  if (beans.length === 0) {
    return null;
  }
  const scoreLabel =
    selectedBean && t('rate.beanScore', { beanName: selectedBean.name });
  return (
    <Stack gap="sm">
      <Field label={t('rate.bean')}>
        <ChipRow>
          {beans.map(bean => {
            const isSelected = bean.id === selectedBean?.id;
            return (
              <Touchable
                key={bean.id}
                aria-selected={isSelected}
                onPress={() => toggleBean(bean)}
                style={[
                  styles.option,
                  { width },
                  isSelected && styles.selectedOption,
                ]}
              >
                <BeanArtwork bean={bean} width={40} />
                <AppText variant="labelMedium" align="center" numberOfLines={2}>
                  {bean.name}
                </AppText>
              </Touchable>
            );
          })}
        </ChipRow>
      </Field>
      {scoreLabel !== null && (
        <Card>
          <Field label={scoreLabel} hint={t('rate.beanHint')}>
            <StarRatingInput
              label={scoreLabel}
              value={score}
              onChange={setScore}
              size={28}
            />
          </Field>
        </Card>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  option: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLowest,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
