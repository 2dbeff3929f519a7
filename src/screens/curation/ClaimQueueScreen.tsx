import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClaimReview } from '../../components/curation/ClaimReview';
import { QueueCard } from '../../components/curation/QueueCard';
import { QueueScreen } from '../../components/curation/QueueScreen';
import { useClaimQueue } from '../../hooks/curation/useCuratorQueues';

const TABS = ['pending', 'approved'] as const;

export function ClaimQueueScreen() {
  const { t } = useTranslation('curation');
  const [status, setStatus] = useState<(typeof TABS)[number]>('pending');

  return (
    <QueueScreen
      title={t('claims.title')}
      tabs={{
        options: TABS.map(value => ({
          value,
          label: t(`claims.tabs.${value}`),
        })),
        value: status,
        onChange: setStatus,
      }}
      resource={useClaimQueue(status)}
      renderItem={claim => (
        <QueueCard venueId={claim.venueId}>
          {venue => <ClaimReview claim={claim} venue={venue} />}
        </QueueCard>
      )}
      emptyTitle={status === 'approved' ? t('claims.noneApproved') : undefined}
      emptyMessage={t('claims.emptyMessage')}
    />
  );
}
