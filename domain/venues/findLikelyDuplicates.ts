import { intersection } from 'es-toolkit';
import { splitNameWords } from '../map/nameKeys';
import { computeDistanceMeters, type Coordinates } from '../shared/coordinates';
import { sortByDistance } from '../shared/sortByDistance';
import type { Venue } from './types';

export const SIMILAR_NAME_RADIUS_METERS = 250;
const SAME_ADDRESS_RADIUS_METERS = 20;

/** Folded words that many unrelated venues share. */
const GENERIC_WORDS = new Set(
  'the and bar cafe caffe coffee espresso kaffe kaffee kava kavarna kaviaren kavezo kawa kawiarnia koffie roasters roastery rosterei specialty'.split(
    ' ',
  ),
);
const MIN_DISTINCTIVE_WORD_LENGTH = 4;

function listSpecificWords(name: string): string[] {
  const words = splitNameWords(name);
  const specificWords = words.filter(word => !GENERIC_WORDS.has(word));
  return specificWords.length > 0 ? specificWords : words;
}

export function areNamesSimilar(name: string, otherName: string): boolean {
  const words = listSpecificWords(name);
  const otherWords = listSpecificWords(otherName);
  return (
    words.join('') === otherWords.join('') ||
    intersection(words, otherWords).some(
      word => word.length >= MIN_DISTINCTIVE_WORD_LENGTH,
    )
  );
}

/** Returns the venues at almost the same position, or nearby with a similar name, from the nearest. */
export function findLikelyDuplicates(
  name: string,
  position: Coordinates,
  venues: readonly Venue[],
): Venue[] {
  return sortByDistance(venues, position).filter(
    venue =>
      computeDistanceMeters(position, venue) <=
      (areNamesSimilar(name, venue.name)
        ? SIMILAR_NAME_RADIUS_METERS
        : SAME_ADDRESS_RADIUS_METERS),
  );
}
