import {
  disableNetwork,
  enableNetwork,
  type Firestore,
} from 'firebase/firestore';
import type { FakeServices } from '../fakes/createFakeServices';
import type { Connection } from './previewSettings';

/** Wraps the global `fetch`, which the Firebase SDK uses for every request. */
export function createConnectionControl(
  firestore: Firestore,
  network: FakeServices['network'],
) {
  const sendRequest = window.fetch;
  const activity = {
    connection: 'online' as Connection,
    lastRequestAt: 0,
  };

  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    if (activity.connection === 'stalled') {
      return new Promise<never>(() => undefined);
    }
    if (activity.connection !== 'online') {
      throw new TypeError(
        `Failed to fetch: connection is ${activity.connection}`,
      );
    }
    activity.lastRequestAt = performance.now();
    const response = await sendRequest(input, init);
    activity.lastRequestAt = performance.now();
    return response;
  };

  async function setConnection(connection: Connection): Promise<void> {
    // Closes Firestore's open streams, so that the next ones pass through the wrapper.
    await disableNetwork(firestore);
    activity.connection = connection;
    if (connection !== 'offline') {
      await enableNetwork(firestore);
    }
    network.setOnline(connection !== 'offline');
  }

  return { activity, setConnection };
}

export type NetworkActivity = ReturnType<
  typeof createConnectionControl
>['activity'];
