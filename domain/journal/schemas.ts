import { number, object, string } from 'yup';
import { BREW_METHODS } from '../brewing/brewMethods';
import {
  createDecimalSchema,
  createEnumSchema,
  createOptionalDecimalSchema,
  createOptionalDurationSchema,
  createOptionalTextSchema,
  REQUIRED_MESSAGE,
} from '../shared/fieldSchemas';
import {
  DOSE_RANGE_G,
  MAX_BODY_LENGTH,
  MAX_RATING,
  MAX_TITLE_LENGTH,
  WATER_RANGE_G,
} from '../shared/limits';

const MAX_GRIND_SETTING_LENGTH = 30;
const WATER_TEMPERATURE_RANGE_C = { min: 0, max: 100 };
const RATING_MESSAGE = { code: 'journal:validation.ratingRequired' };

const nullableTextSchema = string().nullable().default(null);

export const brewAmountsSchema = object({
  doseG: createDecimalSchema(DOSE_RANGE_G),
  yieldG: createDecimalSchema(WATER_RANGE_G),
});

export const brewDraftSchema = brewAmountsSchema.shape({
  beanId: nullableTextSchema,
  beanName: nullableTextSchema,
  recipeId: nullableTextSchema,
  recipeTitle: nullableTextSchema,
  method: createEnumSchema(BREW_METHODS),
  grinder: nullableTextSchema.max(MAX_TITLE_LENGTH, {
    code: 'tooLong',
    limit: MAX_TITLE_LENGTH,
  }),
  grindSetting: createOptionalTextSchema(MAX_GRIND_SETTING_LENGTH),
  timeS: createOptionalDurationSchema(),
  waterTemperatureC: createOptionalDecimalSchema(WATER_TEMPERATURE_RANGE_C),
  rating: number()
    .integer(RATING_MESSAGE)
    .min(1, RATING_MESSAGE)
    .max(MAX_RATING, RATING_MESSAGE)
    .required(RATING_MESSAGE),
  notes: createOptionalTextSchema(MAX_BODY_LENGTH),
});

/** `initialBrewedAt` is always valid: after westward travel an entry's wall clock can be ahead of the device's. */
export function createBrewFormSchema(initialBrewedAt: number) {
  return brewDraftSchema.shape({
    brewedAt: number()
      .required(REQUIRED_MESSAGE)
      .test({
        name: 'notInFuture',
        message: { code: 'journal:validation.futureDate' },
        test: brewedAt =>
          brewedAt <= Date.now() || brewedAt === initialBrewedAt,
      }),
  });
}
