import { array, number, object, string, type InferType } from 'yup';
import { MEDIA_URL_PATTERN } from '../media/media';
import {
  coordinatesSchema,
  createEnumSchema,
  createOptionalTextSchema,
  idSchema,
} from '../shared/fieldSchemas';
import { MAX_BODY_LENGTH, MAX_RATING } from '../shared/limits';
import { VISIT_HIGHLIGHTS } from './types';

const MAX_QR_PAYLOAD_LENGTH = 300;

const requestIdSchema = string().uuid().required();

export const visitRatingSchema = object({
  score: number()
    .integer()
    .min(1, { code: 'checkIn:rate.scoreRequired' })
    .max(MAX_RATING)
    .required(),
  highlights: array(createEnumSchema(VISIT_HIGHLIGHTS))
    .max(VISIT_HIGHLIGHTS.length)
    .default([]),
  comment: createOptionalTextSchema(MAX_BODY_LENGTH),
});
export type VisitRating = InferType<typeof visitRatingSchema>;

/** A scan sends `qrPayload`; a rating on site sends `venueId` and `rating`. */
export const checkInSchema = object({
  requestId: requestIdSchema,
  position: coordinatesSchema
    .shape({ accuracyMeters: number().min(0).required() })
    .required(),
  qrPayload: string().max(MAX_QR_PAYLOAD_LENGTH),
  venueId: idSchema.optional(),
  rating: visitRatingSchema.optional().default(undefined),
});
export type CheckInRequest = InferType<typeof checkInSchema>;

export const rateVisitSchema = object({
  requestId: requestIdSchema,
  visitId: idSchema,
  rating: visitRatingSchema.required(),
});
export type RateVisitRequest = InferType<typeof rateVisitSchema>;

export const visitPhotoSchema = object({
  visitId: idSchema,
  photoUrl: string().matches(MEDIA_URL_PATTERN).required(),
});
export type VisitPhotoRequest = InferType<typeof visitPhotoSchema>;
