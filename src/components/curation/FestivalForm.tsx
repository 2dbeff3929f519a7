import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../domain/events/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { MAX_TITLE_LENGTH } from '../../../domain/shared/limits';
import { useFestivalEditor } from '../../hooks/curation/useFestivalEditor';
import { EventFields } from '../business/events/EventFields';
import { EventFormScreen } from '../business/events/EventFormScreen';
import { FormTextField } from '../forms/FormTextField';
import { CityPickerSheet } from '../map/CityPickerSheet';
import { PinStep } from '../map/PinStep';
import { SelectField } from '../ui/SelectField';
import { PinField } from './PinField';

interface FestivalFormProps {
  /** Undefined for a new festival. */
  event: CoffeeEvent | undefined;
  initialPosition: Coordinates;
}

export function FestivalForm({ event, initialPosition }: FestivalFormProps) {
  const { t } = useTranslation(['curation', 'venues']);
  const { form, submission, position, city, cancelFestival } =
    useFestivalEditor(event, initialPosition);
  const [openPicker, setOpenPicker] = useState<'pin' | 'city' | null>(null);

  function confirmPin(newPosition: Coordinates): void {
    form.setValue('position', newPosition, { shouldDirty: true });
    setOpenPicker(null);
  }

  if (openPicker === 'pin') {
    return (
      <PinStep
        title={t('venues.movePin')}
        confirmLabel={t('venues:suggest.confirmPin')}
        initialPosition={position}
        onConfirm={confirmPin}
      />
    );
  }
  return (
    <EventFormScreen
      event={event}
      newEventTitle={t('festivals.add')}
      submission={submission}
      cancelEvent={cancelFestival}
    >
      <PinField position={position} onMove={() => setOpenPicker('pin')} />
      <FormTextField
        control={form.control}
        name="locationName"
        label={t('festivals.site')}
        autoCapitalize="words"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <SelectField
        label={t('venues:fields.city')}
        value={city?.name}
        onPress={() => setOpenPicker('city')}
      />
      <FormProvider {...form}>
        <EventFields city={city} />
      </FormProvider>
      {openPicker === 'city' && (
        <CityPickerSheet
          position={position}
          onSelect={({ slug }) =>
            form.setValue('citySlug', slug, { shouldDirty: true })
          }
          onClose={() => setOpenPicker(null)}
        />
      )}
    </EventFormScreen>
  );
}
