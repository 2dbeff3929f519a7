import {
  array,
  boolean,
  number,
  object,
  string,
  type InferType,
  type ObjectSchema,
} from 'yup';
import { BREW_METHODS } from '../brewing/brewMethods';
import {
  coordinatesSchema,
  createEnumSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
} from '../shared/fieldSchemas';
import { MAX_TITLE_LENGTH } from '../shared/limits';
import { WEEKDAYS, hasOverlappingIntervals } from './openingHours';
import { VENUE_KINDS, type VenueDetails } from './types';

export const MAX_DAILY_INTERVAL_COUNT = 2;
const MAX_ADDRESS_LENGTH = 200;
const MAX_WEBSITE_LENGTH = 200;
const MAX_PHONE_LENGTH = 30;

const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const WEBSITE_PATTERN =
  /^https?:\/\/[^\s/?#@:.]+(\.[^\s/?#@:.]+)+(:\d+)?([/?#]\S*)?$/;
/** 5 to 15 digits, with the separators that people write. */
const PHONE_PATTERN = /^\(?\+?([ ()./-]*\d){5,15}$/;

function normalizeWebsite(text: string): string {
  const scheme = /^https?:\/\//i.exec(text)?.[0];
  return scheme
    ? scheme.toLowerCase() + text.slice(scheme.length)
    : `https://${text}`;
}

/** Contacts apps copy a number with typographic dashes and directional marks. */
function normalizePhone(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212\u30fc]/g, '-')
    .replace(/[\u200e\u202a-\u202e]/g, '');
}

/** Blank text becomes null. */
function createContactSchema(
  maxLength: number,
  normalizeText: (text: string) => string,
) {
  return createOptionalTextSchema(maxLength)
    .transform((value: unknown) => {
      if (typeof value !== 'string') {
        return value;
      }
      return value === '' ? null : normalizeText(value.normalize('NFKC'));
    })
    .nullable()
    .default(null);
}

const intervalListSchema = array(
  object({
    weekday: number().oneOf(WEEKDAYS).required(),
    opensAt: string().matches(CLOCK_TIME_PATTERN).required(),
    closesAt: string().matches(CLOCK_TIME_PATTERN).required(),
  }),
)
  .max(WEEKDAYS.length * MAX_DAILY_INTERVAL_COUNT)
  .default([]);

export const venueDetailsSchema = object({
  name: createTextSchema(MAX_TITLE_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH),
  attributes: object({
    work: boolean().default(false),
    dog: boolean().default(false),
    outdoor: boolean().default(false),
  }),
  brewMethods: array(createEnumSchema(BREW_METHODS))
    .max(BREW_METHODS.length)
    .default([]),
  openingHours: intervalListSchema.test({
    name: 'overlap',
    message: { code: 'venues:validation.overlappingHours' },
    test: intervals =>
      !intervalListSchema.isValidSync(intervals) ||
      !hasOverlappingIntervals(intervals),
  }),
  website: createContactSchema(MAX_WEBSITE_LENGTH, normalizeWebsite).matches(
    WEBSITE_PATTERN,
    {
      message: { code: 'venues:validation.invalidWebsite' },
    },
  ),
  phone: createContactSchema(MAX_PHONE_LENGTH, normalizePhone).matches(
    PHONE_PATTERN,
    {
      message: { code: 'venues:validation.invalidPhone' },
    },
  ),
}) satisfies ObjectSchema<VenueDetails>;

/** Everything that a submitter enters and a curator may correct. */
export const venueListingSchema = venueDetailsSchema.shape({
  kind: createEnumSchema(VENUE_KINDS),
  citySlug: idSchema,
  position: coordinatesSchema,
});

export type VenueListing = InferType<typeof venueListingSchema>;

/** The device chooses `venueId`, so a repeated call stores one venue. */
export const venueSubmissionSchema = venueListingSchema.shape({
  venueId: string().uuid().required(),
});

export type VenueSubmission = InferType<typeof venueSubmissionSchema>;
