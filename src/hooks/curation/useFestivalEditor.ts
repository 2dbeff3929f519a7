import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { festivalSchema } from '../../../domain/curation/schemas';
import type { CoffeeEvent } from '../../../domain/events/types';
import { findCity, listEligibleCities } from '../../../domain/map/cities';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { getEventFormValues } from '../business/eventFormValues';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useCuratorCall } from './useCuratorCall';

export function useFestivalEditor(
  event: CoffeeEvent | undefined,
  { lat, lon }: Coordinates,
) {
  const sendFestival = useCuratorCall('saveFestival', ['events']);
  const sendCancellation = useCuratorCall('cancelCuratedEvent', ['events']);
  const [eventId] = useState(() => event?.id ?? createUuid());
  const [initialCity] = useState(() => {
    const cities = listEligibleCities({ lat, lon });
    return cities.find(({ name }) => name === event?.city) ?? cities[0];
  });
  const form = useSchemaForm(festivalSchema, {
    ...getEventFormValues(event, initialCity?.timeZone),
    locationName: event?.locationName ?? '',
    citySlug: initialCity?.slug ?? '',
    position: { lat, lon },
  });
  const [citySlug, position] = useWatch({
    control: form.control,
    name: ['citySlug', 'position'],
  });
  const submission = useFormSubmission(form, festival =>
    sendFestival({ eventId, festival }),
  );

  return {
    form,
    submission,
    position,
    city: findCity(citySlug),
    cancelFestival: () => sendCancellation({ eventId }),
  };
}
