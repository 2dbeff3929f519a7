import { isSubset, uniq } from 'es-toolkit';
import { number, type InferType } from 'yup';
import { estimateTasteAttributes } from '../beans/estimateTasteAttributes';
import { BEAN_ORIGINS } from '../beans/origins';
import { personalBeanSchema } from '../beans/schemas';
import {
  BEAN_PROCESSES,
  INTENSITIES,
  ROAST_LEVELS,
  type Bean,
  type Intensity,
} from '../beans/types';
import { termListSchema } from '../glossary/schemas';
import { computeNameKey, splitNameWords } from '../map/nameKeys';
import { createEnumSchema, createTextSchema } from '../shared/fieldSchemas';
import { MAX_TITLE_LENGTH } from '../shared/limits';
import { areNamesSimilar } from '../venues/findLikelyDuplicates';
import type { Venue } from '../venues/types';

const axisSchema = number<Intensity>()
  .oneOf(INTENSITIES)
  .nullable()
  .default(null);

/** A null taste axis takes the value that the notes, process and roast propose. */
export const catalogBeanSchema = personalBeanSchema
  .pick(['name', 'notes'])
  .shape({
    roasterName: createTextSchema(MAX_TITLE_LENGTH),
    origin: createEnumSchema(BEAN_ORIGINS),
    process: createEnumSchema(BEAN_PROCESSES),
    roast: createEnumSchema(ROAST_LEVELS),
    acidity: axisSchema,
    body: axisSchema,
    sweetness: axisSchema,
    glossaryTermIds: termListSchema,
  });

export type CatalogBeanInput = InferType<typeof catalogBeanSchema>;

/** Returns the bean that `venue` lists. It links to `venue` only if that is the named roaster. */
export function buildCatalogBean(
  beanId: string,
  input: CatalogBeanInput,
  venue: Venue,
): Bean {
  const proposal = estimateTasteAttributes(input);
  const isOwnRoast =
    venue.kind === 'roaster' &&
    computeNameKey(input.roasterName) === computeNameKey(venue.name);

  return {
    ...input,
    id: beanId,
    ownerVenueId: venue.id,
    roasterId: isOwnRoast ? venue.id : null,
    acidity: input.acidity ?? proposal.acidity,
    body: input.body ?? proposal.body,
    sweetness: input.sweetness ?? proposal.sweetness,
  };
}

/** True when the names differ only in spacing, or one has all the words of the other. */
function areBeanNamesSimilar(name: string, otherName: string): boolean {
  const words = splitNameWords(name);
  const otherWords = splitNameWords(otherName);

  return (
    words.length > 0 &&
    otherWords.length > 0 &&
    (words.join('') === otherWords.join('') ||
      isSubset(words, otherWords) ||
      isSubset(otherWords, words))
  );
}

/** Returns a bean of `beans` with a similar name and a similar roaster. */
export function findDuplicateBean(
  { name, roasterName }: Pick<Bean, 'name' | 'roasterName'>,
  beans: readonly Bean[],
): Bean | undefined {
  const similarRoasterNames = uniq(beans.map(bean => bean.roasterName)).filter(
    otherName => areNamesSimilar(roasterName, otherName),
  );

  return beans.find(
    bean =>
      similarRoasterNames.includes(bean.roasterName) &&
      areBeanNamesSimilar(name, bean.name),
  );
}
