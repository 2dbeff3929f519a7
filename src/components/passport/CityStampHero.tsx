import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import type { EarnedStamp } from '../../../domain/passport/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { applyOpacity } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useStampColors } from '../artwork/stamps/stampInks';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { PassportStamp } from './PassportStamp';

const FILL_OPACITY = 0.12;
const BORDER_OPACITY = 0.35;

/** The stamp and its date, on a card that is tinted with the stamp's ink colour. */
export function CityStampHero({ earnedStamp }: { earnedStamp: EarnedStamp }) {
  const { t } = useTranslation('passport');
  const { formatLocalDate } = useFormatters();
  const { city, citySlug, localDate } = earnedStamp.stamp;
  const { ink } =
    earnedStamp.curatedStamp?.design ?? getDefaultStampDesign(citySlug, city);
  const { inkColor } = useStampColors(ink);

  return (
    <Card
      tone="neutral"
      isHero
      padding="sm"
      style={{ backgroundColor: applyOpacity(inkColor, FILL_OPACITY) }}
    >
      <Stack
        align="center"
        style={[
          styles.frame,
          { borderColor: applyOpacity(inkColor, BORDER_OPACITY) },
        ]}
      >
        <PassportStamp earnedStamp={earnedStamp} size={208} />
        <AppText variant="labelLarge" align="center">
          {t('city.stampedOn', {
            date: formatLocalDate(localDate, {
              month: 'long',
              year: 'numeric',
            }),
          })}
        </AppText>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: SPACING.lg,
    borderRadius: RADIUS.large,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
