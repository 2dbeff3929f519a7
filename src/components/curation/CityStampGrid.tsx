import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { VenueCity } from '../../../domain/map/types';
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
  const stampSize = useGridStampSize();
  const sortedCities = sortBy(cities, ['name']);
  const curatedStamps = useCuratedStamps(
    sortedCities.map(city => city.slug),
  ).data;

  return (
    <Card isHero padding="xs">
      <View style={styles.page}>
        <ThreeColumnGrid>
          {sortedCities.map(({ slug: citySlug, name }) => (
            <Touchable
              key={citySlug}
              aria-label={name}
              onPress={() => navigate('CityStampEditor', { citySlug })}
            >
              <PassportStamp
                earnedStamp={{
                  stamp: { citySlug, city: name },
                  curatedStamp:
                    curatedStamps?.find(({ id }) => id === citySlug) ?? null,
                }}
                size={stampSize}
              />
              <AppText variant="labelLarge" align="center">
                {name}
              </AppText>
            </Touchable>
          ))}
        </ThreeColumnGrid>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ page: { paddingVertical: SPACING.lg } });
