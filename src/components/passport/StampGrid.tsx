import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarnedStamp } from '../../../domain/passport/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ThreeColumnGrid } from '../ui/ThreeColumnGrid';
import { Touchable } from '../ui/Touchable';
import { PassportStamp } from './PassportStamp';
import { useGridStampSize } from './useGridStampSize';

const STAMPS_PER_PAGE = 12;
const SLOT_SIZE_RATIO = 0.92;

export function StampGrid({ earnedStamps }: { earnedStamps: EarnedStamp[] }) {
  const { t } = useTranslation('passport');
  const { formatCity } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();
  const stampSize = useGridStampSize();
  const slotSize = stampSize * SLOT_SIZE_RATIO;
  const [visibleCount, setVisibleCount] = useState(STAMPS_PER_PAGE);
  const hasMore = earnedStamps.length > visibleCount;

  return (
    <Card padding="sm" style={styles.page}>
      <ThreeColumnGrid>
        {earnedStamps.slice(0, visibleCount).map(earnedStamp => {
          const { citySlug } = earnedStamp.stamp;
          return (
            <Touchable
              key={citySlug}
              aria-label={t('stampLabel', {
                city: formatCity(earnedStamp.stamp),
              })}
              onPress={() => navigation.navigate('PassportCity', { citySlug })}
            >
              <PassportStamp earnedStamp={earnedStamp} size={stampSize} />
            </Touchable>
          );
        })}
        {!hasMore && (
          <Touchable
            onPress={() => navigation.navigate('Scanner')}
            style={[styles.emptySlot, { width: slotSize, minHeight: slotSize }]}
          >
            <Icon icon={MapPinPlus} isMuted />
            <AppText variant="bodySmall" isMuted align="center">
              {t('nextCity')}
            </AppText>
          </Touchable>
        )}
      </ThreeColumnGrid>
      {hasMore && (
        <Button
          variant="text"
          size="small"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + STAMPS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  page: { paddingVertical: spacing.lg },
  emptySlot: {
    marginVertical: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
