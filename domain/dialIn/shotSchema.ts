import { brewDraftSchema } from '../journal/schemas';
import {
  createEnumSchema,
  createOptionalDurationSchema,
  REQUIRED_MESSAGE,
} from '../shared/fieldSchemas';
import { SHOT_TASTES } from './types';

const MAX_SHOT_TIME_S = 600;

export const shotSchema = brewDraftSchema
  .pick(['doseG', 'yieldG', 'grindSetting'])
  .shape({
    timeS:
      createOptionalDurationSchema(MAX_SHOT_TIME_S).required(REQUIRED_MESSAGE),
    taste: createEnumSchema(SHOT_TASTES).required({
      code: 'dialIn:validation.tasteRequired',
    }),
  });
