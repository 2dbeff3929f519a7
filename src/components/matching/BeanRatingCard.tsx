import { upperFirst } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import type { AnyBean } from '../../../domain/beans/types';
import type { RatingEffect } from '../../../domain/matching/learnedPreferences';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useRatingEditor } from '../../hooks/matching/useRatingEditor';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { StarRatingInput } from '../ui/StarRatingInput';
import { Touchable } from '../ui/Touchable';
import { useVoiceOverAnnouncement } from '../ui/useVoiceOverAnnouncement';

const EFFECT_APPEARANCES = {
  up: { icon: TrendingUp, tone: 'tertiary' },
  down: { icon: TrendingDown, tone: 'secondary' },
  none: { icon: Check, tone: 'neutral' },
} as const;

export function BeanRatingCard({ bean }: { bean: AnyBean }) {
  const { t } = useTranslation('matching');
  const isOnline = useIsOnline();
  const { rating, effect, saveRating, removeRating } = useRatingEditor(bean);

  return (
    <Card gap="sm">
      <Row gap="none" justify="space-between" isWrapping>
        <Stack gap="xxs">
          <AppText variant="titleMedium" role="heading">
            {t('rating.title')}
          </AppText>
          {rating && (
            <Touchable
              hitSlop={SPACING.lg}
              onPress={() => removeRating(rating.score)}
            >
              <AppText variant="labelMedium" color="secondary">
                {t('rating.remove')}
              </AppText>
            </Touchable>
          )}
        </Stack>
        <StarRatingInput
          label={t('rating.label', { beanName: bean.name })}
          value={rating?.score ?? null}
          onChange={saveRating}
          size={30}
        />
      </Row>
      {rating && effect && <RatingEffectBanner effect={effect} />}
      {rating?.isPending && !isOnline && <PendingMark />}
    </Card>
  );
}

function RatingEffectBanner({
  effect: { direction, families },
}: {
  effect: RatingEffect;
}) {
  const { t } = useTranslation('matching');
  const { formatList } = useFormatters();
  const message = upperFirst(
    direction === 'none' || families.length === 0
      ? t(`rating.similarMoved.${direction}`)
      : t(`rating.familiesMoved.${direction}`, {
          families: formatList(
            families.map(family => t(`learnedAttributes.family.${family}`)),
          ),
        }),
  );
  useVoiceOverAnnouncement(message);

  return <Banner {...EFFECT_APPEARANCES[direction]} message={message} />;
}
