import { useTranslation } from 'react-i18next';
import { TableCardSkeleton } from '../../components/business/code/TableCardSkeleton';
import { VenueCodeManager } from '../../components/business/code/VenueCodeManager';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function VenueCodeScreen({ route }: ScreenProps<'VenueCode'>) {
  const { t } = useTranslation('business');

  return (
    <VenueGate
      venueId={route.params.venueId}
      access="owner"
      title={t('code.title')}
      skeleton={<TableCardSkeleton />}
    >
      {venue => <VenueCodeManager venue={venue} />}
    </VenueGate>
  );
}
