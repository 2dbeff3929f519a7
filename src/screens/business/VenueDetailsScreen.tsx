import { useTranslation } from 'react-i18next';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { VenueDetailsForm } from '../../components/business/VenueDetailsForm';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function VenueDetailsScreen({ route }: ScreenProps<'VenueDetails'>) {
  const { t } = useTranslation('business');

  return (
    <VenueGate
      venueId={route.params.venueId}
      access="owner"
      title={t('details')}
      navigationIcon="close"
      skeleton={<FormSkeleton />}
    >
      {venue => <VenueDetailsForm venue={venue} />}
    </VenueGate>
  );
}
