import { array, number, object } from 'yup';
import { flavorNotesSchema } from '../beans/schemas';
import { INTENSITIES, ROAST_LEVELS, type Intensity } from '../beans/types';
import { BREW_METHODS } from '../brewing/brewMethods';
import { createEnumSchema, REQUIRED_MESSAGE } from '../shared/fieldSchemas';

const intensitySchema = number<Intensity>()
  .oneOf(INTENSITIES)
  .required(REQUIRED_MESSAGE);

export const tasteAnswersSchema = object({
  acidity: intensitySchema,
  body: intensitySchema,
  sweetness: intensitySchema,
  roast: createEnumSchema(ROAST_LEVELS),
  methods: array(createEnumSchema(BREW_METHODS)).required(),
  excludedNotes: flavorNotesSchema,
  favoriteNotes: flavorNotesSchema,
});
