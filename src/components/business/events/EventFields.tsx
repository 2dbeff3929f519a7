import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { City } from '../../../../domain/map/types';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../../domain/shared/limits';
import type { EventFormValues } from '../../../hooks/business/eventFormValues';
import { useValidationMessage } from '../../../hooks/forms/useValidationMessage';
import { DateTimeField } from '../../forms/DateTimeField';
import { FormTextField } from '../../forms/FormTextField';

interface EventFieldsProps {
  /** The city whose time zone the times are in, with its name in the active language. */
  city: Pick<City, 'name' | 'timeZone'> | undefined;
}

/** The title, times and description. Needs a `FormProvider` with `EventFormValues`. */
export function EventFields({ city }: EventFieldsProps) {
  const { t } = useTranslation(['business', 'events', 'venues']);
  const getValidationMessage = useValidationMessage();
  const { control } = useFormContext<EventFormValues>();
  const { field: start } = useController({ control, name: 'startsAt' });
  const { field: end, fieldState: endState } = useController({
    control,
    name: 'endsAt',
  });

  function moveEvent(startsAt: number): void {
    start.onChange(startsAt);
    end.onChange(startsAt + end.value - start.value);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('events.eventTitle')}
        characterLimit={MAX_TITLE_LENGTH}
      />
      <DateTimeField
        mode="dateTime"
        label={t('events.starts')}
        timeZone={city?.timeZone}
        value={start.value}
        onChange={moveEvent}
      />
      <DateTimeField
        mode="dateTime"
        label={t('events.ends')}
        hint={city && t('venues:hours.localTime', { city: city.name })}
        error={getValidationMessage(endState.error, t('events.ends'))}
        timeZone={city?.timeZone}
        value={end.value}
        onChange={end.onChange}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('events:about')}
        placeholder={t('venues:optional')}
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
    </>
  );
}
