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
  const submission = useFormSubmission(form, updateVenue);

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
