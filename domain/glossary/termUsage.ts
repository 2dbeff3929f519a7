import { compact, uniq } from 'es-toolkit';
import type { AnyBean } from '../beans/types';
import type { BrewMethod } from '../brewing/brewMethods';
import type { Recipe } from '../recipes/types';
import type { TermFinder } from './createTermFinder';

export const SLUG_BY_METHOD: Record<BrewMethod, string> = {
  espresso: 'espresso-machine',
  v60: 'v60',
  aeropress: 'aeropress',
  chemex: 'chemex',
  kalita: 'kalita',
  clever: 'clever',
  frenchPress: 'french-press',
  mokaPot: 'moka-pot',
  batchBrew: 'batch-brewer',
  coldBrew: 'cold-brew',
  siphon: 'siphon',
  cezve: 'cezve',
};

export function getProcessSlug({ process }: AnyBean): string | null {
  return process === 'other' ? null : process;
}

export function getRoastSlug({ roast }: AnyBean): string | null {
  return roast && `${roast}-roast`;
}

/** Lists the slugs of a bean's process and roast, its own terms, and those that its name mentions. */
export function listBeanSlugs(bean: AnyBean, findTerms: TermFinder): string[] {
  return uniq(
    compact([
      getProcessSlug(bean),
      getRoastSlug(bean),
      bean.origin === 'blend' && 'blend',
      ...('glossaryTermIds' in bean ? bean.glossaryTermIds : []),
      ...findTerms(bean.name).map(match => match.slug),
    ]),
  );
}

/** Lists the slugs of a recipe's method and of the terms that its text mentions. */
export function listRecipeSlugs(
  recipe: Recipe,
  findTerms: TermFinder,
): string[] {
  const text = [
    recipe.title,
    recipe.description,
    ...recipe.steps.map(step => step.text),
  ].join('\n');
  return uniq([
    SLUG_BY_METHOD[recipe.method],
    ...findTerms(text).map(match => match.slug),
  ]);
}
