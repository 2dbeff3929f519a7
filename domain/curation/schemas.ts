import {
  boolean,
  object,
  string,
  type InferType,
  type ObjectSchema,
} from 'yup';
import { BREW_METHODS } from '../brewing/brewMethods';
import { catalogBeanSchema } from '../business/catalogBean';
import { eventDetailsSchema } from '../events/schemas';
import { MEDIA_URL_PATTERN } from '../media/media';
import {
  STAMP_FRAMES,
  STAMP_INKS,
  STAMP_LANDMARKS,
  STAMP_ORNAMENTS,
  type CityStampDesign,
} from '../passport/types';
import {
  coordinatesSchema,
  createEnumSchema,
  createTextSchema,
  idSchema,
} from '../shared/fieldSchemas';
import { MAX_TITLE_LENGTH } from '../shared/limits';
import { venueListingSchema } from '../venues/schemas';
import type { VenueStatus } from '../venues/types';

export const MAX_REASON_LENGTH = 500;
export const MAX_STAMP_LABEL_LENGTH = 30;

export const reasonSchema = object({
  reason: createTextSchema(MAX_REASON_LENGTH),
});

/** A null `rejectionReason` accepts. */
const decisionSchema = object({
  rejectionReason: string()
    .trim()
    .min(1)
    .max(MAX_REASON_LENGTH)
    .nullable()
    .defined(),
});

export const venueVettingSchema = object({
  venueId: idSchema,
  /** The status that the curator saw, so a stale screen cannot undo another curator's decision. */
  expectedStatus: createEnumSchema<VenueStatus>([
    'submitted',
    'vetted',
    'rejected',
    'closed',
  ]),
  listing: venueListingSchema.required(),
});
export type VenueVetting = InferType<typeof venueVettingSchema>;

export const venueRejectionSchema = reasonSchema.shape({ venueId: idSchema });
export type VenueRejection = InferType<typeof venueRejectionSchema>;

export const claimDecisionSchema = decisionSchema.shape({ claimId: idSchema });
export type ClaimDecision = InferType<typeof claimDecisionSchema>;

export const claimRevocationSchema = reasonSchema.shape({ claimId: idSchema });
export type ClaimRevocation = InferType<typeof claimRevocationSchema>;

export const editDecisionSchema = decisionSchema.shape({ editId: idSchema });
export type EditDecision = InferType<typeof editDecisionSchema>;

const stampDesignSchema: ObjectSchema<CityStampDesign> = object({
  label: createTextSchema(MAX_STAMP_LABEL_LENGTH),
  frame: createEnumSchema(STAMP_FRAMES),
  ink: createEnumSchema(STAMP_INKS),
  ornament: createEnumSchema(STAMP_ORNAMENTS),
  landmark: createEnumSchema(STAMP_LANDMARKS).nullable().default(null),
});

export const cityStampRequestSchema = object({
  citySlug: idSchema,
  design: stampDesignSchema.required(),
  artworkUrl: string().matches(MEDIA_URL_PATTERN).nullable().default(null),
});
export type CityStampRequest = InferType<typeof cityStampRequestSchema>;

export const beanRequestSchema = object({
  venueId: idSchema,
  beanId: idSchema,
  input: catalogBeanSchema.required(),
});
export type BeanRequest = InferType<typeof beanRequestSchema>;

export const barItemRequestSchema = object({
  venueId: idSchema,
  beanId: idSchema,
  method: createEnumSchema(BREW_METHODS),
  active: boolean().required(),
});
export type BarItemRequest = InferType<typeof barItemRequestSchema>;

export const eventRequestSchema = object({
  eventId: idSchema,
  venueId: idSchema,
  details: eventDetailsSchema.required(),
});
export type EventRequest = InferType<typeof eventRequestSchema>;

export const festivalSchema = eventDetailsSchema.omit(['kind']).shape({
  locationName: createTextSchema(MAX_TITLE_LENGTH),
  citySlug: idSchema,
  position: coordinatesSchema,
});

export const festivalRequestSchema = object({
  eventId: idSchema,
  festival: festivalSchema.required(),
});
export type FestivalRequest = InferType<typeof festivalRequestSchema>;

export const championRequestSchema = object({
  recipeId: idSchema,
  isChampion: boolean().required(),
});
export type ChampionRequest = InferType<typeof championRequestSchema>;
