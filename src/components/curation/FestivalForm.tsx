import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../domain/events/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { MAX_TITLE_LENGTH } from '../../../domain/shared/limits';
import { useFestivalEditor } from '../../hooks/curation/useFestivalEditor';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { EventFields } from '../business/events/EventFields';
import { EventFormScreen } from '../business/events/EventFormScreen';
import { FormTextField } from '../forms/FormTextField';
import { CityPickerSheet } from '../map/CityPickerSheet';
import { SelectField } from '../ui/SelectField';
import { PinField } from './PinField';

interface FestivalFormProps {
  /** Undefined for a new festival. */
  event: CoffeeEvent | undefined;
  initialPosition: Coordinates;
}

export function FestivalForm({ event, initialPosition }: FestivalFormProps) {
  const { t } = useTranslation(['curation', 'venues']);
  const { formatCity } = useFormatters();
  const { form, submission, position, city, cancelFestival } =
    useFestivalEditor(event, initialPosition);
  const [isCityPickerOpen, setIsCityPickerOpen] = useState(false);

  return (
    <EventFormScreen
      event={event}
      newEventTitle={t('festivals.add')}
      submission={submission}
      cancelEvent={cancelFestival}
    >
      <PinField
        position={position}
        onChange={value =>
          form.setValue('position', value, { shouldDirty: true })
        }
      />
      <FormTextField
        control={form.control}
        name="locationName"
        label={t('festivals.site')}
        autoCapitalize="words"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <SelectField
        label={t('venues:fields.city')}
        value={city && formatCity(city)}
        onPress={() => setIsCityPickerOpen(true)}
      />
      <FormProvider {...form}>
        <EventFields city={city && { ...city, name: formatCity(city) }} />
      </FormProvider>
      {isCityPickerOpen && (
        <CityPickerSheet
          position={position}
          onSelect={({ slug }) =>
            form.setValue('citySlug', slug, { shouldDirty: true })
          }
          onClose={() => setIsCityPickerOpen(false)}
        />
      )}
    </EventFormScreen>
  );
}
