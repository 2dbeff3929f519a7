import type { VenueDetails } from '../../../domain/venues/types';

/** `VenueDetails` as a form holds them: a text field cannot hold null. */
export type VenueFormValues = VenueDetails & { website: string; phone: string };

export function getVenueFormValues({
  name,
  address,
  attributes,
  brewMethods,
  openingHours,
  website,
  phone,
}: VenueDetails): VenueFormValues {
  return {
    name,
    address,
    attributes,
    brewMethods,
    openingHours,
    website: website ?? '',
    phone: phone ?? '',
  };
}
