import { useTranslation } from 'react-i18next';
import { BeanEditorForm } from '../../components/business/beans/BeanEditorForm';
import { FormSkeleton } from '../../components/business/FormSkeleton';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function BeanEditorScreen({ route }: ScreenProps<'BeanEditor'>) {
  const { venueId, bean, initialName } = route.params;
  const { t } = useTranslation('business');

  return (
    <VenueGate
      venueId={venueId}
      access="editor"
      title={t(bean ? 'bean.edit' : 'bean.add')}
      navigationIcon="close"
      skeleton={<FormSkeleton previewHeight={110} />}
    >
      {venue => (
        <BeanEditorForm venue={venue} bean={bean} initialName={initialName} />
      )}
    </VenueGate>
  );
}
