import { useTranslation } from 'react-i18next';
import { EditReview } from '../../components/curation/EditReview';
import { QueueCard } from '../../components/curation/QueueCard';
import { QueueScreen } from '../../components/curation/QueueScreen';
import { useEditQueue } from '../../hooks/curation/useCuratorQueues';

export function EditQueueScreen() {
  const { t } = useTranslation('curation');

  return (
    <QueueScreen
      title={t('edits.title')}
      resource={useEditQueue()}
      renderItem={edit => (
        <QueueCard venueId={edit.venueId}>
          {venue => <EditReview edit={edit} venue={venue} />}
        </QueueCard>
      )}
      emptyMessage={t('edits.emptyMessage')}
    />
  );
}
