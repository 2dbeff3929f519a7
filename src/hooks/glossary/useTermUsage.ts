import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { narrowTermFinder } from '../../../domain/glossary/createTermFinder';
import {
  listBeanSlugs,
  listRecipeSlugs,
} from '../../../domain/glossary/termUsage';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { useBeanScores } from '../matching/useBeanScores';
import { useRecipeFeed } from '../recipes/useRecipeFeed';
import { useGlossary } from './useGlossary';

const MAX_EXAMPLE_COUNT = 3;

/** Returns the user's best-matching beans, and some recipes, that use the term of `entry`. */
export function useTermUsage(entry: GlossaryEntry) {
  const catalog = useBeanCatalog().beans;
  const scores = useBeanScores();
  const feedRecipes = useRecipeFeed(null).resource.data;
  const { findTerms } = useGlossary();
  const findTerm = useMemo(
    () => narrowTermFinder(findTerms, entry),
    [findTerms, entry],
  );

  const beans = useMemo(() => {
    const matchingBeans = catalog.filter(bean =>
      listBeanSlugs(bean, findTerm).includes(entry.slug),
    );
    return orderBy(
      matchingBeans,
      [bean => scores.get(bean.id) ?? 0],
      ['desc'],
    ).slice(0, MAX_EXAMPLE_COUNT);
  }, [catalog, scores, entry, findTerm]);

  const recipes = feedRecipes
    .filter(recipe => listRecipeSlugs(recipe, findTerm).includes(entry.slug))
    .slice(0, MAX_EXAMPLE_COUNT);

  return { beans, scores, recipes };
}
