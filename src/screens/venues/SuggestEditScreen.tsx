import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { POINTS_BY_KIND } from '../../../domain/miles/points';
import {
  VENUE_EDIT_FIELDS,
  getVenueEditValues,
  pickVenueChange,
} from '../../../domain/venues/venueEdits';
import { Banner } from '../../components/ui/Banner';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VENUE_FIELD_ICONS } from '../../components/venues/venueIcons';
import { VenueResourceView } from '../../components/venues/VenueResourceView';
import { useVenue } from '../../hooks/venues/useVenue';
import { useVenueChangeText } from '../../hooks/venues/useVenueChangeText';
import type { ScreenProps } from '../../navigation/types';

export function SuggestEditScreen({ route }: ScreenProps<'SuggestEdit'>) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const describeChange = useVenueChangeText();
  const resource = useVenue(route.params.venueId);

  return (
    <Screen
      header={
        <ScreenHeader title={t('edit.title')} subtitle={resource.data?.name} />
      }
    >
      <VenueResourceView resource={resource}>
        {venue => (
          <>
            <Banner
              tone="secondary"
              icon={Award}
              message={t('edit.reward', { miles: POINTS_BY_KIND.venueEdit })}
            />
            <ListGroup title={t('edit.question')}>
              {VENUE_EDIT_FIELDS.map(field => (
                <ListRow
                  key={field}
                  icon={VENUE_FIELD_ICONS[field]}
                  title={t(`fields.${field}`)}
                  subtitle={describeChange(
                    pickVenueChange(getVenueEditValues(venue), field),
                  )}
                  onPress={() =>
                    navigation.navigate('SuggestChange', { venue, field })
                  }
                />
              ))}
            </ListGroup>
          </>
        )}
      </VenueResourceView>
    </Screen>
  );
}
