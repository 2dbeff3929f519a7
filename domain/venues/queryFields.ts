import { uniq } from 'es-toolkit';
import { listContainingCells } from '../map/geohashCells';
import { computeNameKey, splitNameWords } from '../map/nameKeys';
import { listPrefixes } from '../shared/textSearch';
import type { Venue, VenueQueryFields } from './types';

const MAX_PREFIX_LENGTH = 20;

/** Returns the name from each of its words on: `lanternroom` and `room`. A search matches the start of one. */
export function listNameSearchKeys(name: string): string[] {
  return splitNameWords(name).map((_, index, words) =>
    words.slice(index).join(''),
  );
}

/** Returns the element of `namePrefixes` that `searchText` selects; undefined when it has no letters. */
export function getNameSearchPrefix(searchText: string): string | undefined {
  return listPrefixes(computeNameKey(searchText), MAX_PREFIX_LENGTH).at(-1);
}

export function computeQueryFields(venue: Venue): VenueQueryFields {
  return {
    geohashPrefixes: listContainingCells(venue),
    namePrefixes: uniq(
      listNameSearchKeys(venue.name).flatMap(key =>
        listPrefixes(key, MAX_PREFIX_LENGTH),
      ),
    ),
    barBeanIds: uniq(venue.barSummary.map(item => item.beanId)),
  };
}
