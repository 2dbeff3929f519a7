import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManagedEventList } from '../../components/business/events/ManagedEventList';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function EventManagerScreen({ route }: ScreenProps<'EventManager'>) {
  const { venueId } = route.params;
  const { t } = useTranslation(['business', 'events']);
  const { navigate } = useNavigation();

  return (
    <VenueGate venueId={venueId} access="editor" title={t('events:title')}>
      {venue => (
        <ManagedEventList
          venue={venue}
          title={t('events:title')}
          addLabel={t('events.add')}
          onEdit={event => navigate('EventEditor', { venueId, event })}
        />
      )}
    </VenueGate>
  );
}
