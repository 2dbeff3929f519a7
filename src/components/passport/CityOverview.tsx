import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { PassportCity } from '../../hooks/passport/usePassportCity';
import { SPACING } from '../../theme/metrics';
import { OfflineBanner } from '../shell/OfflineBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { ThreeColumnGrid } from '../ui/ThreeColumnGrid';
import { CityVenueTile } from './CityVenueTile';
import { PassportStamp } from './PassportStamp';

/** Each tile reads its venue, so tiles are revealed in pages. */
const VENUES_PER_PAGE = 9;

export function CityOverview({ earnedStamp, venues }: PassportCity) {
  const { t } = useTranslation('passport');
  const { formatLocalDate } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(VENUES_PER_PAGE);
  const { localDate, visitCount } = earnedStamp.stamp;

  return (
    <Stack>
      <OfflineBanner />
      <Stack align="center" style={styles.stamp}>
        <PassportStamp earnedStamp={earnedStamp} size={216} />
        <AppText isMuted align="center">
          {t('city.stampedOn', {
            date: formatLocalDate(localDate, {
              month: 'long',
              year: 'numeric',
            }),
          })}
        </AppText>
      </Stack>
      <SectionHeader title={t('venueCount', { count: venues.length })} />
      <Card>
        <ThreeColumnGrid>
          {venues.slice(0, visibleCount).map(venue => (
            <CityVenueTile key={venue.venueId} {...venue} />
          ))}
        </ThreeColumnGrid>
        {venues.length > visibleCount && (
          <Button
            variant="text"
            size="small"
            label={t('showMore')}
            onPress={() => setVisibleCount(visibleCount + VENUES_PER_PAGE)}
          />
        )}
      </Card>
      <SectionHeader title={t('visitCount', { count: visitCount })} />
    </Stack>
  );
}

const styles = StyleSheet.create({ stamp: { paddingTop: SPACING.sm } });
