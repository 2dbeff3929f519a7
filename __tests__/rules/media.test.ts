import { randomUUID } from 'node:crypto';
import {
  Bytes,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { createActor, PERMISSION_DENIED, seedDocument } from '../support/rules';

it('refuses other bytes under the id of an image that its uploader deleted', async () => {
  const { user, firestore } = await createActor();
  const { id } = await seedDocument('media', {
    id: randomUUID(),
    userId: user.id,
  });
  await deleteDoc(doc(firestore, 'media', id));

  const result = setDoc(doc(firestore, 'media', id), {
    userId: user.id,
    jpeg: Bytes.fromUint8Array(new Uint8Array(10)),
    createdAt: serverTimestamp(),
  });

  await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
});
