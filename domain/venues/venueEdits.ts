import { isEqual, xor } from 'es-toolkit';
import { computeDistanceMeters } from '../shared/coordinates';
import { coordinatesSchema } from '../shared/fieldSchemas';
import { sortIntervals } from './openingHours';
import { venueDetailsSchema } from './schemas';
import type {
  Venue,
  VenueChange,
  VenueEditField,
  VenueEditValues,
} from './types';

export const VENUE_EDIT_FIELDS = [
  'openingHours',
  'attributes',
  'brewMethods',
  'name',
  'address',
  'position',
  'website',
  'phone',
  'isClosed',
] as const satisfies VenueEditField[];

/** A map reports a slightly different centre even when nobody moves it. */
const MIN_POSITION_CHANGE_METERS = 3;

export function getVenueEditValues(venue: Venue): VenueEditValues {
  return {
    ...venue,
    position: { lat: venue.lat, lon: venue.lon },
    isClosed: venue.status === 'closed',
  };
}

export function pickVenueChange<Field extends VenueEditField>(
  values: Pick<VenueEditValues, Field>,
  field: Field,
): VenueChange {
  // TypeScript does not correlate `field` with the type of `values[field]`.
  return { field, value: values[field] } as VenueChange;
}

export function isChangeRedundant(venue: Venue, change: VenueChange): boolean {
  switch (change.field) {
    case 'position':
      return (
        computeDistanceMeters(venue, change.value) < MIN_POSITION_CHANGE_METERS
      );
    case 'brewMethods':
      return xor(venue.brewMethods, change.value).length === 0;
    case 'openingHours':
      return isEqual(
        sortIntervals(venue.openingHours),
        sortIntervals(change.value),
      );
    default:
      return isEqual(getVenueEditValues(venue)[change.field], change.value);
  }
}

/**
 * Returns the fields to update on a venue when `change` is accepted; triggers derive the rest.
 * Throws a yup `ValidationError` for an invalid value.
 */
export function buildVenueUpdate(change: VenueChange): Partial<Venue> {
  switch (change.field) {
    case 'position':
      return coordinatesSchema.validateSync(change.value, {
        stripUnknown: true,
      });
    case 'isClosed':
      return { status: 'closed' };
    default:
      return venueDetailsSchema
        .pick([change.field])
        .validateSync({ [change.field]: change.value }, { stripUnknown: true });
  }
}
