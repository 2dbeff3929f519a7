import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { venueListingSchema } from '../../../domain/venues/schemas';
import type { Venue } from '../../../domain/venues/types';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useLiveSchemaForm } from '../forms/useLiveSchemaForm';
import { useLikelyDuplicate } from '../venues/useLikelyDuplicate';
import { getVenueFormValues } from '../venues/venueFormValues';
import { useCuratorCall } from './useCuratorCall';

export function useVenueVetting(venue: Venue) {
  const { t } = useTranslation('curation');
  const sendVetting = useCuratorCall('vetVenue', ['venues']);
  const sendRejection = useCuratorCall('rejectVenue', ['venues']);
  const [expectedStatus] = useState(venue.status);
  const form = useLiveSchemaForm(venueListingSchema, {
    ...getVenueFormValues(venue),
    kind: venue.kind,
    citySlug: venue.citySlug,
    position: { lat: venue.lat, lon: venue.lon },
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const position = useWatch({ control: form.control, name: 'position' });
  const isListed = expectedStatus === 'vetted';
  const duplicate = useLikelyDuplicate(name, isListed ? null : position);

  const submission = useFormSubmission(
    form,
    listing => sendVetting({ venueId: venue.id, expectedStatus, listing }),
    {
      successMessage: isListed ? undefined : t('venues.vetted', { name }),
    },
  );

  return {
    form,
    submission,
    position,
    duplicate,
    isListed,
    canReject: expectedStatus === 'submitted',
    async rejectVenue(reason: string) {
      await sendRejection({ venueId: venue.id, reason });
      submission.closeForm(t('rejected'));
    },
  };
}
