import { randomUUID } from 'node:crypto';
import { Bytes, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { MAX_MEDIA_BYTES } from '../../domain/media/media';
import { createActor, PERMISSION_DENIED } from '../support/rules';

function createBytes(byteCount: number) {
  return Bytes.fromUint8Array(new Uint8Array(byteCount));
}

async function uploadMedia(
  { user, firestore },
  overrides = {},
  mediaId: string = randomUUID(),
) {
  const fields = {
    userId: user.id,
    jpeg: createBytes(10),
    createdAt: serverTimestamp(),
    ...overrides,
  };
  await setDoc(doc(firestore, 'media', mediaId), fields);
  return mediaId;
}

it('accepts an image at the size limit', async () => {
  const result = uploadMedia(await createActor(), {
    jpeg: createBytes(MAX_MEDIA_BYTES),
  });

  await expect(result).resolves.toEqual(expect.any(String));
});

it.each([
  ['an oversized image', { jpeg: createBytes(MAX_MEDIA_BYTES + 1) }],
  ['an empty image', { jpeg: createBytes(0) }],
  ['text in place of bytes', { jpeg: 'text' }],
  ["another user's id", { userId: 'other-user' }],
  ['a forged time', { createdAt: new Date(0) }],
  ['an unknown field', { contentType: 'text/html' }],
])('refuses %s', async (_description, overrides) => {
  await expect(
    uploadMedia(await createActor(), overrides),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});

it('refuses an id that is not a uuid', async () => {
  await expect(
    uploadMedia(await createActor(), {}, 'logo'),
  ).rejects.toMatchObject(PERMISSION_DENIED);
});

it('refuses to overwrite an image', async () => {
  const uploader = await createActor();
  const mediaId = await uploadMedia(uploader);

  await expect(uploadMedia(uploader, {}, mediaId)).rejects.toMatchObject(
    PERMISSION_DENIED,
  );
});
