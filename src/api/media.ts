import {
  Bytes,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { v4 as createUuid } from 'uuid';
import { formatMediaUrl, parseMediaId } from '../../domain/media/media';
import type { MediaStore } from '../services/mediaStore';
import { AppError } from '../utils/errors';
import { runWithTimeout } from '../utils/runWithTimeout';
import type { FirebaseClient } from './firebaseClient';

const WRITE_TIMEOUT_MS = 60_000;

/** Without a connection, the SDK's writes never settle. */
async function writeWithTimeout(write: () => Promise<void>): Promise<void> {
  await runWithTimeout(write, WRITE_TIMEOUT_MS);
}

/** Keeps images in `media/{id}`. `functionsUrl` is the address under which `serveMedia` runs. */
export function createMediaStore(
  { auth, firestore }: FirebaseClient,
  functionsUrl: string,
): MediaStore {
  return {
    async upload({ base64 }) {
      if (!auth.currentUser) {
        throw new AppError('signInRequired');
      }
      const mediaId = createUuid();
      const fields = {
        userId: auth.currentUser.uid,
        jpeg: Bytes.fromBase64String(base64),
        createdAt: serverTimestamp(),
      };
      await writeWithTimeout(() =>
        setDoc(doc(firestore, 'media', mediaId), fields),
      );
      return formatMediaUrl(mediaId);
    },
    remove: url =>
      writeWithTimeout(() =>
        deleteDoc(doc(firestore, `media/${parseMediaId(url)}`)),
      ),
    resolveUri: url => `${functionsUrl}/serveMedia/${parseMediaId(url)}`,
  };
}
