import { useNavigation } from '@react-navigation/native';
import BeanIcon from 'lucide-react-native/icons/bean';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { useVenueEvents } from '../../hooks/events/useVenueEvents';
import { useBarItems } from '../../hooks/venues/useBarItems';
import { ListRow } from '../ui/ListRow';

/** The menu rows for a venue's bar and events, for its owner or for a curator. */
export function OfferingRows({ venueId }: { venueId: string }) {
  const { t } = useTranslation(['business', 'events']);
  const { navigate } = useNavigation();
  const barItems = useBarItems(venueId).data;
  const events = useVenueEvents(venueId).data?.filter(
    event => event.status === 'scheduled',
  );

  return (
    <>
      <ListRow
        icon={BeanIcon}
        title={t('bar.title')}
        value={barItems?.length.toString()}
        onPress={() => navigate('BarManager', { venueId })}
      />
      <ListRow
        icon={CalendarDays}
        title={t('events:title')}
        value={events?.length.toString()}
        onPress={() => navigate('EventManager', { venueId })}
      />
    </>
  );
}
