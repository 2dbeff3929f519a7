import { skipToken } from '@reduxjs/toolkit/query';
import { orderBy } from 'es-toolkit';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import {
  useGetSubmittedEditsQuery,
  useGetSubmittedVenuesQuery,
} from '../../store/venues/venuesApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useUserId } from '../auth/useUserId';
import { combineResources, type Resource } from '../data/resource';
import { useOverlaidList } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';

export type Suggestion = Overlaid<Venue | VenueEdit>;

/** Returns the venues and edits that the user has suggested, newest first. */
export function useSuggestions(): Resource<Suggestion[]> {
  const userId = useUserId() ?? skipToken;
  const venues = useStoredRead(useGetSubmittedVenuesQuery(userId));
  const edits = useOverlaidList(
    useStoredRead(useGetSubmittedEditsQuery(userId)),
    'venueEdits',
  );
  const errorReason = venues.errorReason ?? edits.errorReason;
  const suggestions = [...(venues.data ?? []), ...(edits.data ?? [])];
  const isReadable =
    (venues.data && edits.data) || (errorReason && suggestions.length > 0);

  return combineResources(
    [venues, edits],
    isReadable ? orderBy(suggestions, ['createdAt'], ['desc']) : undefined,
  );
}
