import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PassportCity } from '../../hooks/passport/usePassportCity';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { ThreeColumnGrid } from '../ui/ThreeColumnGrid';
import { CityStampHero } from './CityStampHero';
import { CityVenueTile } from './CityVenueTile';

/** Each tile reads its venue, so tiles are revealed in pages. */
const VENUES_PER_PAGE = 9;

export function CityOverview({ earnedStamp, venues }: PassportCity) {
  const { t } = useTranslation('passport');
  const [visibleCount, setVisibleCount] = useState(VENUES_PER_PAGE);
  const { visitCount } = earnedStamp.stamp;

  return (
    <Stack style={styles.overview}>
      <CityStampHero earnedStamp={earnedStamp} />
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

const styles = StyleSheet.create({ overview: { paddingBottom: SPACING.md } });
