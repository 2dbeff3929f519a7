import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listEligibleCities, searchCities } from '../../../domain/map/cities';
import type { City } from '../../../domain/map/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { useLanguage } from '../../hooks/i18n/useLanguage';
import { CITY_NAME_LOADERS } from '../../i18n/cityNameLoaders';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { CityListItem } from './CityListItem';

const MAX_CITY_COUNT = 20;

interface CityPickerSheetProps {
  /** Offers only the cities that a venue at these coordinates may belong to. */
  position?: Coordinates;
  onSelect: (city: City) => void;
  onClose: () => void;
}

/** Open while mounted. It calls `onClose` after `onSelect`. */
export function CityPickerSheet({
  position,
  onSelect,
  onClose,
}: CityPickerSheetProps) {
  const { t } = useTranslation(['map', 'venues', 'common']);
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const eligibleCities = useMemo(
    () => position && listEligibleCities(position),
    [position],
  );
  const hasQuery = searchText.trim() !== '';
  const cities = hasQuery
    ? searchCities(searchText, CITY_NAME_LOADERS[language]()).filter(
        city => eligibleCities?.includes(city) ?? true,
      )
    : (eligibleCities ?? []);

  function selectCity(city: City): void {
    onSelect(city);
    onClose();
  }

  return (
    <Sheet
      isOpen
      isTall
      gap="none"
      onClose={onClose}
      title={t('venues:suggest.chooseCity')}
      header={
        <SearchField
          autoFocus={!position}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      {cities.slice(0, MAX_CITY_COUNT).map(city => (
        <CityListItem
          key={city.slug}
          city={city}
          onPress={() => selectCity(city)}
        />
      ))}
      {hasQuery && cities.length === 0 && (
        <EmptyState
          isCompact
          illustration="search"
          title={t('common:noResults')}
          message={t('search.noCities')}
        />
      )}
    </Sheet>
  );
}
