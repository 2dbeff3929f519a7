import { object, type ObjectSchema } from 'yup';
import { STAMP_EMBLEMS, STAMP_INKS, type StampMark } from '../passport/types';
import { createEnumSchema } from '../shared/fieldSchemas';

export const stampMarkSchema = object({
  ink: createEnumSchema(STAMP_INKS),
  emblem: createEnumSchema(STAMP_EMBLEMS),
}) satisfies ObjectSchema<StampMark>;
