import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { computeNameKey } from '../../../domain/map/nameKeys';
import type { VenueCity } from '../../../domain/map/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useCuratedStamps } from '../../hooks/passport/useCuratedStamps';
import { SPACING } from '../../theme/metrics';
import { PassportStamp } from '../passport/PassportStamp';
import { useGridStampSize } from '../passport/useGridStampSize';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ThreeColumnGrid } from '../ui/ThreeColumnGrid';
import { Touchable } from '../ui/Touchable';

export function CityStampGrid({ cities }: { cities: VenueCity[] }) {
  const { navigate } = useNavigation();
  const { formatCity } = useFormatters();
  const stampSize = useGridStampSize();
  const sortedCities = sortBy(cities, [
    city => computeNameKey(formatCity(city)),
  ]);
  const curatedStamps = useCuratedStamps(
    sortedCities.map(city => city.slug),
  ).data;

  return (
    <Card isHero padding="xs">
      <View style={styles.page}>
        <ThreeColumnGrid>
          {sortedCities.map(city => (
            <Touchable
              key={city.slug}
              aria-label={formatCity(city)}
              onPress={() =>
                navigate('CityStampEditor', { citySlug: city.slug })
              }
            >
              <PassportStamp
                earnedStamp={{
                  stamp: { citySlug: city.slug, city: city.name },
                  curatedStamp:
                    curatedStamps?.find(({ id }) => id === city.slug) ?? null,
                }}
                size={stampSize}
              />
              <AppText variant="labelLarge" align="center">
                {formatCity(city)}
              </AppText>
            </Touchable>
          ))}
        </ThreeColumnGrid>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ page: { paddingVertical: SPACING.lg } });
