import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { CuratedVenueGate } from '../../components/curation/CuratedVenueGate';
import { VenueVettingForm } from '../../components/curation/VenueVettingForm';
import type { ScreenProps } from '../../navigation/types';

export function VenueVettingScreen({ route }: ScreenProps<'VenueVetting'>) {
  const { t } = useTranslation('curation');

  return (
    <CuratedVenueGate
      venueId={route.params.venueId}
      title={t('listed.tools')}
      navigationIcon="close"
      skeleton={<FormSkeleton previewHeight={150} />}
    >
      {venue => <VenueVettingForm venue={venue} />}
    </CuratedVenueGate>
  );
}
