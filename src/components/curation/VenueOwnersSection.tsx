import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useApprovedClaims } from '../../hooks/curation/useCuratorQueues';
import { ResourceView } from '../shell/ResourceView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QueueSkeleton } from '../ui/QueueSkeleton';
import { SectionHeader } from '../ui/SectionHeader';
import { ClaimReview } from './ClaimReview';

export function VenueOwnersSection({ venue }: { venue: Venue }) {
  const { t } = useTranslation('curation');
  const resource = useApprovedClaims(venue.id);

  return (
    <>
      <SectionHeader title={t('listed.owners')} />
      <AppText isMuted>{t('listed.ownerManaged')}</AppText>
      <ResourceView
        resource={resource}
        isCompact
        skeleton={<QueueSkeleton cardCount={1} />}
      >
        {claims =>
          claims.map(claim => (
            <Card key={claim.id}>
              <ClaimReview claim={claim} venue={venue} />
            </Card>
          ))
        }
      </ResourceView>
    </>
  );
}
