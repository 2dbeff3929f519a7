import { BeanEditorForm } from '../../components/business/beans/BeanEditorForm';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function BeanEditorScreen({ route }: ScreenProps<'BeanEditor'>) {
  const { venueId, bean, initialName } = route.params;

  return (
    <VenueGate venueId={venueId} access="editor">
      {venue => (
        <BeanEditorForm venue={venue} bean={bean} initialName={initialName} />
      )}
    </VenueGate>
  );
}
