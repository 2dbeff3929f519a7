import { array, object, type TestContext } from 'yup';
import { BREWERS } from '../brewing/brewers';
import { brewDraftSchema } from '../journal/schemas';
import {
  createDecimalSchema,
  createEnumSchema,
  createOptionalDecimalSchema,
  createOptionalDurationSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../shared/fieldSchemas';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
  WATER_RANGE_G,
} from '../shared/limits';
import {
  GRIND_SIZES,
  MAX_STEP_COUNT,
  RECIPE_VISIBILITIES,
  TASTE_TAGS,
  type RecipeStep,
} from './types';

export const MAX_STEP_TEXT_LENGTH = 300;

const stepSchema = object({
  text: createTextSchema(MAX_STEP_TEXT_LENGTH),
  seconds: createOptionalDurationSchema()
    .transform((seconds: unknown) => seconds ?? 0)
    .min(0)
    .required()
    .default(0),
  waterTargetG: createOptionalDecimalSchema(WATER_RANGE_G),
});

/** Water targets are cumulative: none is below an earlier one or above `waterG`. */
function validateWaterTargets(
  { steps, waterG }: { steps: RecipeStep[]; waterG: number },
  context: TestContext,
) {
  let previousTargetG = 0;
  for (const [index, { waterTargetG }] of steps.entries()) {
    const path = `steps[${index}].waterTargetG`;
    if (waterTargetG !== null && waterTargetG < previousTargetG) {
      return context.createError({
        path,
        message: {
          code: 'recipes:validation.targetDecreases',
          limit: previousTargetG,
        },
      });
    }
    if (waterTargetG !== null && waterG > 0 && waterTargetG > waterG) {
      return context.createError({
        path,
        message: { code: 'recipes:validation.targetAboveWater', limit: waterG },
      });
    }
    previousTargetG = waterTargetG ?? previousTargetG;
  }
  return true;
}

export const recipeContentSchema = brewDraftSchema
  .pick(['method', 'grinder', 'grindSetting', 'doseG', 'waterTemperatureC'])
  .shape({
    title: createTextSchema(MAX_TITLE_LENGTH),
    description: createOptionalTextSchema(MAX_BODY_LENGTH),
    gear: array(createEnumSchema(BREWERS)).required(),
    grindSize: createEnumSchema(GRIND_SIZES).nullable().default(null),
    waterG: createDecimalSchema(WATER_RANGE_G),
    steps: array(stepSchema).min(1).max(MAX_STEP_COUNT).required(),
    tasteTags: array(createEnumSchema(TASTE_TAGS)).required(),
    visibility: createEnumSchema(RECIPE_VISIBILITIES),
  })
  .noUnknown()
  .test('waterTargets', validateWaterTargets);
