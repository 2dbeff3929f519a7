import {
  EMULATOR_PROJECT_ID,
  TEST_SUITE,
} from '../../../dev/emulators/emulatorSuites';
import samplePhoto from '../../../dev/fakes/samplePhoto.json';
import { createMediaStore } from '../../../src/api/media';
import {
  createGuestClient,
  createSignedInClient,
  createUser,
} from '../../support/users';

const { host, port } = TEST_SUITE.emulators.functions;
const FUNCTIONS_URL = `http://${host}:${port}/${EMULATOR_PROJECT_ID}/us-central1`;

async function uploadSamplePhoto() {
  const mediaStore = createMediaStore(
    await createSignedInClient(await createUser()),
    FUNCTIONS_URL,
  );
  return { mediaStore, url: await mediaStore.upload(samplePhoto) };
}

it('serves the uploaded bytes as a cacheable JPEG', async () => {
  const { mediaStore, url } = await uploadSamplePhoto();

  const response = await fetch(mediaStore.resolveUri(url));

  expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(
    samplePhoto.base64,
  );
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'cache-control': 'public, max-age=86400, immutable',
  });
});

it('no longer serves a removed image', async () => {
  const { mediaStore, url } = await uploadSamplePhoto();

  await mediaStore.remove(url);

  expect((await fetch(mediaStore.resolveUri(url))).status).toBe(404);
});

it.each(['', 'logo', 'a/b'])('answers 404 for the path "%s"', async path => {
  expect((await fetch(`${FUNCTIONS_URL}/serveMedia/${path}`)).status).toBe(404);
});

it("refuses a guest's upload", async () => {
  const mediaStore = createMediaStore(createGuestClient(), FUNCTIONS_URL);

  await expect(mediaStore.upload(samplePhoto)).rejects.toMatchObject({
    details: { reason: 'signInRequired' },
  });
});
