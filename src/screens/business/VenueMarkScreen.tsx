import { useTranslation } from 'react-i18next';
import { VenueMarkForm } from '../../components/business/code/VenueMarkForm';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function VenueMarkScreen({ route }: ScreenProps<'VenueMark'>) {
  const { t } = useTranslation('business');

  return (
    <VenueGate
      venueId={route.params.venueId}
      access="owner"
      title={t('mark.title')}
      navigationIcon="close"
      skeleton={<FormSkeleton previewHeight={236} />}
    >
      {venue => <VenueMarkForm venue={venue} />}
    </VenueGate>
  );
}
