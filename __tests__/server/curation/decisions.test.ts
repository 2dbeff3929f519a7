import { range } from 'es-toolkit';
import type { VenueChange, VenueStatus } from '../../../domain/venues/types';
import { closeVenue } from '../../../functions/src/curation/closeVenue';
import { decideEdit } from '../../../functions/src/curation/decideEdit';
import { rejectVenue } from '../../../functions/src/curation/rejectVenue';
import { vetVenue } from '../../../functions/src/curation/vetVenue';
import { findDocument } from '../../../functions/src/shared/documents';
import { findLiveUser } from '../../../functions/src/shared/findLiveUser';
import {
  createEdit,
  listUserNotifications,
  runAsCurator,
  storeUser,
} from '../../support/businessFactories';
import { createVenue } from '../../support/venueFactories';

describe('submitted venues', () => {
  const listing = {
    kind: 'cafe',
    name: 'Kissa',
    address: '1-2-3 Ginza',
    citySlug: 'tokyo-jp',
    position: { lat: 35.67, lon: 139.76 },
  };

  async function createSubmission(status: VenueStatus = 'submitted') {
    const submitter = await storeUser();
    return {
      submitter,
      venueId: (await createVenue({ status, userId: submitter.id })).id,
    };
  }

  it("lists a venue with the curator's corrections", async () => {
    const { venueId } = await createSubmission();

    await runAsCurator(vetVenue, {
      venueId,
      expectedStatus: 'submitted',
      listing,
    });

    expect(await findDocument(`venues/${venueId}`)).toMatchObject({
      status: 'vetted',
      name: 'Kissa',
      timeZone: 'Asia/Tokyo',
      lat: 35.67,
    });
  });

  it('notifies the submitter once when vetting is repeated', async () => {
    const { submitter, venueId } = await createSubmission();
    const request = { venueId, expectedStatus: 'submitted', listing };

    await runAsCurator(vetVenue, request);
    await runAsCurator(vetVenue, request);

    expect(await listUserNotifications(submitter)).toMatchObject([
      { kind: 'venueDecision', isAccepted: true },
    ]);
  });

  it('tells the submitter the reason of a rejection', async () => {
    const { submitter, venueId } = await createSubmission();

    await runAsCurator(rejectVenue, {
      venueId,
      reason: 'Not specialty coffee.',
    });

    expect(await listUserNotifications(submitter)).toMatchObject([
      { isAccepted: false, reason: 'Not specialty coffee.' },
    ]);
  });

  it('refuses a rejection without a reason', async () => {
    await expect(
      runAsCurator(rejectVenue, { venueId: 'venue', reason: ' ' }),
    ).rejects.toMatchObject({ details: { reason: 'invalidInput' } });
  });

  it('refuses to vet a venue that another curator has just rejected', async () => {
    const { venueId } = await createSubmission('rejected');

    await expect(
      runAsCurator(vetVenue, { venueId, expectedStatus: 'submitted', listing }),
    ).rejects.toMatchObject({ details: { reason: 'alreadyDecided' } });
  });

  it('closes a listed venue', async () => {
    const { id: venueId } = await createVenue();

    await runAsCurator(closeVenue, { venueId });

    expect(await findDocument(`venues/${venueId}`)).toMatchObject({
      status: 'closed',
    });
  });
});

describe('suggested edits', () => {
  async function createPendingEdit(change?: VenueChange) {
    const [author, venue] = await Promise.all([storeUser(), createVenue()]);
    return {
      author,
      venue,
      editId: (await createEdit(author, venue, change)).id,
    };
  }

  it('applies an accepted edit', async () => {
    const { venue, editId } = await createPendingEdit({
      field: 'name',
      value: 'New Name',
    });

    await runAsCurator(decideEdit, { editId, rejectionReason: null });

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      name: 'New Name',
    });
  });

  it('awards Miles and notifies once when two curators accept at once', async () => {
    const { author, editId } = await createPendingEdit();

    await Promise.all(
      range(2).map(() =>
        runAsCurator(decideEdit, { editId, rejectionReason: null }),
      ),
    );

    expect(await findLiveUser(author.id)).toMatchObject({ miles: 10 });
    expect(await listUserNotifications(author)).toMatchObject([
      { kind: 'editDecision', isAccepted: true },
    ]);
  });

  it('neither applies nor rewards a rejected edit', async () => {
    const { author, venue, editId } = await createPendingEdit();

    await runAsCurator(decideEdit, {
      editId,
      rejectionReason: 'It has not moved.',
    });

    expect(await findDocument(`venues/${venue.id}`)).toMatchObject({
      address: venue.address,
    });
    expect(await findLiveUser(author.id)).toMatchObject({ miles: 0 });
  });

  it.each([
    ['cityTooFar', { field: 'position', value: { lat: 35.67, lon: 139.76 } }],
    [
      'invalidEdit',
      {
        field: 'openingHours',
        value: range(2).map(() => ({
          weekday: 1,
          opensAt: '08:00',
          closesAt: '12:00',
        })),
      },
    ],
  ])(
    'refuses an inapplicable edit with the reason %s',
    async (reason, change) => {
      const { editId } = await createPendingEdit(change);

      await expect(
        runAsCurator(decideEdit, { editId, rejectionReason: null }),
      ).rejects.toMatchObject({ details: { reason } });
    },
  );
});
