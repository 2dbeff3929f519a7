import { uniq } from 'es-toolkit';
import { listContainingCells } from '../map/geohashCells';
import { computeNameKey, splitNameWords } from '../map/nameKeys';
import type { Venue, VenueQueryFields } from './types';

const MAX_PREFIX_LENGTH = 20;

function listPrefixes(nameKey: string): string[] {
  const characters = [...nameKey].slice(0, MAX_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Returns the name from each of its words on: `lanternroom` and `room`. A search matches the start of one. */
export function listNameSearchKeys(name: string): string[] {
  return splitNameWords(name).map((_, index, words) =>
    words.slice(index).join(''),
  );
}

/** Returns the element of `namePrefixes` that `searchText` selects; undefined when it has no letters. */
export function getNameSearchPrefix(searchText: string): string | undefined {
  return listPrefixes(computeNameKey(searchText)).at(-1);
}

export function computeQueryFields(venue: Venue): VenueQueryFields {
  return {
    geohashPrefixes: listContainingCells(venue),
    namePrefixes: uniq(listNameSearchKeys(venue.name).flatMap(listPrefixes)),
    barBeanIds: uniq(venue.barSummary.map(item => item.beanId)),
  };
}
