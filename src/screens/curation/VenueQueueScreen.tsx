import { useTranslation } from 'react-i18next';
import { QueueScreen } from '../../components/curation/QueueScreen';
import { SubmittedVenueCard } from '../../components/curation/SubmittedVenueCard';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { useVenueQueue } from '../../hooks/curation/useCuratorQueues';

export function VenueQueueScreen() {
  const { t } = useTranslation('curation');

  return (
    <QueueScreen
      title={t('venues.title')}
      resource={useVenueQueue()}
      renderItem={venue => <SubmittedVenueCard venue={venue} />}
      skeleton={<ListSkeleton />}
      emptyMessage={t('venues.emptyMessage')}
    />
  );
}
