import { computeDistanceMeters, type Coordinates } from './coordinates';

/** Returns a copy of `items`, from the nearest to `origin`. */
export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map(item => ({
      item,
      distanceMeters: computeDistanceMeters(origin, item),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}
