import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { City, VenueCity } from '../../../domain/map/types';
import {
  STREET_SPAN_METERS,
  createViewport,
} from '../../../domain/map/viewport';
import type { Venue } from '../../../domain/venues/types';
import { usePosition } from '../../hooks/device/usePosition';
import type { MapCamera } from '../../hooks/map/useMapCamera';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { MapSearchResults } from './MapSearchResults';

interface MapSearchSheetProps {
  camera: MapCamera;
  onShowCity: (city: City | VenueCity) => void;
  onClose: () => void;
}

/** Open while mounted. */
export function MapSearchSheet({
  camera,
  onShowCity,
  onClose,
}: MapSearchSheetProps) {
  const { t } = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const { position } = usePosition();
  const [searchText, setSearchText] = useState('');

  function selectCity(city: City | VenueCity): void {
    onClose();
    onShowCity(city);
  }

  function selectVenue(venue: Venue): void {
    onClose();
    camera.showViewport(createViewport(venue, STREET_SPAN_METERS));
    navigation.navigate('Venue', { venueId: venue.id });
  }

  function suggestVenue(): void {
    onClose();
    navigation.navigate('SuggestVenue', { position: camera.viewport });
  }

  return (
    <Sheet
      isOpen
      isTall
      onClose={onClose}
      title={t('common:search')}
      header={
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <MapSearchResults
        searchText={searchText}
        origin={position ?? camera.viewport}
        onSelectCity={selectCity}
        onSelectVenue={selectVenue}
        onSuggestVenue={suggestVenue}
      />
    </Sheet>
  );
}
