import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useVenueDetailsForm } from '../../hooks/business/useVenueForms';
import { FormScreen } from '../forms/FormScreen';
import { VenueDetailField } from '../venues/form/VenueDetailField';

const FIELD_NAMES = [
  'name',
  'address',
  'openingHours',
  'attributes',
  'brewMethods',
  'website',
  'phone',
] as const;

export function VenueDetailsForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation('business');
  const { form, submission } = useVenueDetailsForm(venue);

  return (
    <FormScreen
      title={t('details')}
      subtitle={venue.name}
      submission={submission}
    >
      <FormProvider {...form}>
        {FIELD_NAMES.map(name => (
          <VenueDetailField key={name} name={name} />
        ))}
      </FormProvider>
    </FormScreen>
  );
}
