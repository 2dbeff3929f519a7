import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  getVenueEditValues,
  pickVenueChange,
  VENUE_EDIT_FIELDS,
} from '../../../domain/venues/venueEdits';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { EditRewardNote } from '../../components/venues/EditRewardNote';
import {
  VENUE_FIELD_ICONS,
  VENUE_FIELD_TONES,
} from '../../components/venues/venueIcons';
import { VenueResourceView } from '../../components/venues/VenueResourceView';
import { VenueStorefrontCard } from '../../components/venues/VenueStorefrontCard';
import { useVenue } from '../../hooks/venues/useVenue';
import { useVenueChangeText } from '../../hooks/venues/useVenueChangeText';
import type { ScreenProps } from '../../navigation/types';

export function SuggestEditScreen({ route }: ScreenProps<'SuggestEdit'>) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const describeChange = useVenueChangeText();
  const resource = useVenue(route.params.venueId);

  // The rules refuse an edit of a venue that is not vetted, although its submitter can read it.
  const vettedVenue =
    resource.data && (resource.data.status === 'vetted' ? resource.data : null);

  return (
    <Screen
      header={
        <ScreenHeader title={t('edit.title')} subtitle={resource.data?.name} />
      }
    >
      <VenueResourceView resource={{ ...resource, data: vettedVenue }}>
        {venue => (
          <>
            <OfflineBanner />
            <VenueStorefrontCard venue={venue}>
              <AppText variant="headlineSmall" role="heading">
                {t('edit.question')}
              </AppText>
              <EditRewardNote />
            </VenueStorefrontCard>
            <ListGroup>
              {VENUE_EDIT_FIELDS.map(field => (
                <ListRow
                  key={field}
                  leading={
                    <IconTile
                      icon={VENUE_FIELD_ICONS[field]}
                      tone={VENUE_FIELD_TONES[field]}
                      size={40}
                    />
                  }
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
