import { uniq } from 'es-toolkit';
import type { Bean } from '../beans/types';

const BAR_FACETS = ['roasterName', 'origin', 'process'] as const;
export type BarFacet = (typeof BAR_FACETS)[number];

type FacetValues = Pick<Bean, BarFacet>;

/** A missing facet matches every bean. */
export type BarFilter = Partial<FacetValues>;

export function matchesBarFilter(
  bean: FacetValues,
  filter: BarFilter,
): boolean {
  return BAR_FACETS.every(
    facet => filter[facet] === undefined || filter[facet] === bean[facet],
  );
}

export function listFacetValues<Facet extends BarFacet>(
  beans: readonly Bean[],
  facet: Facet,
): Bean[Facet][] {
  return uniq(beans.map(bean => bean[facet]));
}
