import { callAsCurator, type CuratorRequests } from '../../api/curation';
import { useServerCall } from '../data/useServerCall';

/** Returns a function that calls the curator callable `name` and refreshes `changedCollections`. */
export function useCuratorCall<Name extends keyof CuratorRequests>(
  name: Name,
  changedCollections: string[],
): (request: CuratorRequests[Name]) => Promise<void> {
  return useServerCall(
    (client, request: CuratorRequests[Name]) =>
      callAsCurator(client, name, request),
    changedCollections,
  );
}
