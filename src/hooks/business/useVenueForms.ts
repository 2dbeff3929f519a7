import { isEqual, omitBy } from 'es-toolkit';
import { stampMarkSchema } from '../../../domain/business/stampMarkSchema';
import { getDefaultStampMark } from '../../../domain/passport/stampDesigns';
import { venueDetailsSchema } from '../../../domain/venues/schemas';
import type { Venue, VenueDetails } from '../../../domain/venues/types';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useLiveSchemaForm } from '../forms/useLiveSchemaForm';
import { getVenueFormValues } from '../venues/venueFormValues';

function useUpdateVenue(venue: Venue) {
  const enqueueWrite = useEnqueueWrite();

  return (fields: Partial<VenueDetails> | Pick<Venue, 'stampMark'>) =>
    enqueueWrite({
      collection: 'venues',
      documentId: venue.id,
      operation: 'update',
      fields,
      summary: { title: venue.name },
    });
}

export function useVenueDetailsForm(venue: Venue) {
  const updateVenue = useUpdateVenue(venue);
  const form = useLiveSchemaForm(venueDetailsSchema, getVenueFormValues(venue));

  /** Omits unchanged fields, which a curator or another owner may have updated meanwhile. */
  async function saveChanges(details: VenueDetails): Promise<void> {
    const changes = omitBy(details, (_, name) =>
      isEqual(form.getValues(name), form.formState.defaultValues?.[name]),
    );
    if (Object.keys(changes).length > 0) {
      await updateVenue(changes);
    }
  }

  const submission = useFormSubmission(form, saveChanges);

  return { form, submission };
}

export function useVenueMarkForm(venue: Venue) {
  const updateVenue = useUpdateVenue(venue);
  const form = useLiveSchemaForm(
    stampMarkSchema,
    venue.stampMark ?? getDefaultStampMark(venue.id),
  );
  const submission = useFormSubmission(form, stampMark =>
    updateVenue({ stampMark }),
  );

  return { control: form.control, submission };
}
