import { randomUUID } from 'node:crypto';
import { findDocument } from '../../../functions/src/shared/documents';
import { submitVenue } from '../../../functions/src/venues/submitVenue';
import { buildUser } from '../../support/buildUser';
import { storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';
import { createVenue } from '../../support/venueFactories';

function buildSubmission(overrides = {}) {
  return {
    venueId: randomUUID(),
    kind: 'cafe',
    name: 'Kissa',
    address: '1-2-3 Ginza',
    citySlug: 'tokyo-jp',
    position: { lat: 35.67, lon: 139.76 },
    ...overrides,
  };
}

function createSubmitter() {
  return storeDocument('users', buildUser());
}

async function submitAs(user, submission) {
  const { venueId } = await runCallable(submitVenue, user, submission);
  return findDocument(`venues/${venueId}`);
}

it("stores a submitted venue with its city's name and time zone", async () => {
  const user = await createSubmitter();

  expect(await submitAs(user, buildSubmission())).toMatchObject({
    status: 'submitted',
    userId: user.id,
    city: 'Tokyo',
    timeZone: 'Asia/Tokyo',
    lat: 35.67,
  });
});

it("ignores the server's fields in the request", async () => {
  const user = await createSubmitter();

  const venue = await submitAs(
    user,
    buildSubmission({
      status: 'vetted',
      ownerIds: [user.id],
      ratingAvg: 5,
      position: { lat: 35.67, lon: 139.76, ratingCount: 9 },
    }),
  );

  expect(venue).toMatchObject({
    status: 'submitted',
    ownerIds: [],
    ratingAvg: 0,
    ratingCount: 0,
  });
});

it('keeps a vetted venue when its submission is repeated', async () => {
  const user = await createSubmitter();
  const venue = await createVenue({ id: randomUUID(), userId: user.id });

  expect(
    await submitAs(user, buildSubmission({ venueId: venue.id })),
  ).toMatchObject({ status: 'vetted', name: venue.name });
});

it("refuses another submitter's venueId", async () => {
  const submission = buildSubmission();
  await submitAs(await createSubmitter(), submission);

  await expect(
    submitAs(await createSubmitter(), submission),
  ).rejects.toMatchObject({ details: { reason: 'forbidden' } });
});

it('refuses a guest', async () => {
  await expect(submitAs(null, buildSubmission())).rejects.toMatchObject({
    details: { reason: 'signInRequired' },
  });
});

it.each([
  [{ citySlug: 'prague-cz' }, 'cityTooFar'],
  [{ name: ' ' }, 'invalidInput'],
  [{ position: null }, 'invalidInput'],
  [{ openingHours: [null] }, 'invalidInput'],
  [{ venueId: 'lantern-room' }, 'invalidInput'],
])('refuses %j', async (overrides, reason) => {
  await expect(
    submitAs(await createSubmitter(), buildSubmission(overrides)),
  ).rejects.toMatchObject({ details: { reason } });
});

it('refuses the eleventh submission of a day', async () => {
  const user = await createSubmitter();
  for (let index = 0; index < 10; index++) {
    await submitAs(user, buildSubmission());
  }

  await expect(submitAs(user, buildSubmission())).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
});
