import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { eventDetailsSchema } from '../../../domain/events/schemas';
import type { CoffeeEvent } from '../../../domain/events/types';
import type { Venue } from '../../../domain/venues/types';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';
import { getEventFormValues } from './eventFormValues';
import { useVenueWriter } from './useVenueWriter';

export function useEventEditor(venue: Venue, event: CoffeeEvent | undefined) {
  const { saveEvent, cancelEvent } = useVenueWriter(venue);
  const [eventId] = useState(() => event?.id ?? createUuid());
  const form = useSchemaForm(eventDetailsSchema, {
    ...getEventFormValues(event, venue.timeZone),
    kind: event?.kind ?? 'cupping',
  });
  const submission = useFormSubmission(form, details =>
    saveEvent(eventId, details, event === undefined),
  );

  return { form, submission, cancelEvent };
}
