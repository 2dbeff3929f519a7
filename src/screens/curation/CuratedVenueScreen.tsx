import { useTranslation } from 'react-i18next';
import { CuratedVenueGate } from '../../components/curation/CuratedVenueGate';
import { CuratedVenueTools } from '../../components/curation/CuratedVenueTools';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import type { ScreenProps } from '../../navigation/types';

export function CuratedVenueScreen({ route }: ScreenProps<'CuratedVenue'>) {
  const { t } = useTranslation('curation');

  return (
    <CuratedVenueGate
      venueId={route.params.venueId}
      title={t('listed.tools')}
      skeleton={<DetailSkeleton />}
    >
      {venue => <CuratedVenueTools venue={venue} />}
    </CuratedVenueGate>
  );
}
