import { useTranslation } from 'react-i18next';
import { VenueEventForm } from '../../components/business/events/VenueEventForm';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function EventEditorScreen({
  route: { params },
}: ScreenProps<'EventEditor'>) {
  const { t } = useTranslation('business');

  return (
    <VenueGate
      venueId={params.venueId}
      access="editor"
      title={t(params.event ? 'events.edit' : 'events.add')}
      navigationIcon="close"
      skeleton={<FormSkeleton previewHeight={165} />}
    >
      {venue => <VenueEventForm venue={venue} event={params.event} />}
    </VenueGate>
  );
}
