import { deleteDoc, doc } from 'firebase/firestore';
import { parseMediaId } from '../../domain/media/media';
import type { MediaStore } from '../services/mediaStore';
import { runWithTimeout } from '../utils/runWithTimeout';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

const WRITE_TIMEOUT_MS = 60_000;

/** Keeps images in `media/{id}`. `functionsUrl` is the address under which `serveMedia` runs. */
export function createMediaStore(
  client: FirebaseClient,
  functionsUrl: string,
): MediaStore {
  return {
    upload: ({ base64 }) =>
      callFunction(client, 'uploadMedia', { base64 }, WRITE_TIMEOUT_MS),
    async remove(url) {
      // Without a connection, the SDK's writes never settle.
      await runWithTimeout(
        () => deleteDoc(doc(client.firestore, `media/${parseMediaId(url)}`)),
        WRITE_TIMEOUT_MS,
      );
    },
    resolveUri: url => `${functionsUrl}/serveMedia/${parseMediaId(url)}`,
  };
}
