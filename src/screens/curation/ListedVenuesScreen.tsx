import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CuratorGate } from '../../components/curation/CuratorGate';
import { ResourceList } from '../../components/shell/ResourceList';
import { EmptyState } from '../../components/ui/EmptyState';
import { NoSearchResults } from '../../components/ui/NoSearchResults';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { Stack } from '../../components/ui/Stack';
import { VenueListItem } from '../../components/venues/VenueListItem';
import { useVenueNameSearch } from '../../hooks/curation/useVenueNameSearch';
import { useNearbyVenues } from '../../hooks/venues/useNearbyVenues';

/** Lists the venues nearby until the curator searches by name. */
export function ListedVenuesScreen() {
  const { t } = useTranslation('curation');
  const { navigate } = useNavigation();
  const { searchText, changeSearchText, resource } = useVenueNameSearch();
  const nearbyVenues = useNearbyVenues();

  return (
    <CuratorGate title={t('listed.title')}>
      <Screen
        layout="list"
        gap="sm"
        header={<ScreenHeader title={t('listed.title')} />}
      >
        <Stack hasGutter>
          <SearchField
            placeholder={t('listed.search')}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </Stack>
        <ResourceList
          resource={resource ?? nearbyVenues}
          getKey={venue => venue.id}
          renderItem={venue => (
            <VenueListItem
              venue={venue}
              onPress={() => navigate('CuratedVenue', { venueId: venue.id })}
            />
          )}
          emptyState={
            resource ? (
              <NoSearchResults onClear={() => changeSearchText('')} />
            ) : (
              <EmptyState
                illustration="search"
                title={t('listed.prompt')}
                message={t('listed.hint')}
              />
            )
          }
        />
      </Screen>
    </CuratorGate>
  );
}
