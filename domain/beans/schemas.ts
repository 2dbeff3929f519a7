import { array, object, type ObjectSchema } from 'yup';
import {
  createEnumSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../shared/fieldSchemas';
import { MAX_TITLE_LENGTH } from '../shared/limits';
import { FLAVOR_NOTES } from './flavorNotes';
import { BEAN_ORIGINS } from './origins';
import {
  BEAN_PROCESSES,
  MAX_BEAN_NOTE_COUNT,
  ROAST_LEVELS,
  type PersonalBeanInput,
} from './types';

export const flavorNotesSchema = array(
  createEnumSchema(FLAVOR_NOTES),
).required();

export const personalBeanSchema = object({
  name: createTextSchema(MAX_TITLE_LENGTH),
  roasterName: createOptionalTextSchema(MAX_TITLE_LENGTH)
    .transform((value: unknown) => (value === '' ? null : value))
    .nullable()
    .default(null),
  origin: createEnumSchema(BEAN_ORIGINS).nullable().default(null),
  process: createEnumSchema(BEAN_PROCESSES).nullable().default(null),
  roast: createEnumSchema(ROAST_LEVELS).nullable().default(null),
  notes: flavorNotesSchema.max(MAX_BEAN_NOTE_COUNT, {
    code: 'beans:notePicker.limit',
    limit: MAX_BEAN_NOTE_COUNT,
  }),
}) satisfies ObjectSchema<PersonalBeanInput>;
