import {
  createClaim,
  createEdit,
  storeUser,
} from '../../support/businessFactories';
import { fillField, pressButton } from '../../support/interactions';
import { launchAsCurator } from '../../support/launchWithRole';
import { createOwnedVenue } from '../../support/threadFactories';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitForDocuments } from '../../support/waitForDocuments';

/** Every test shares the queues, which are sorted oldest first. This time precedes those of earlier calls. */
function getQueueHeadTime(): number {
  return -Date.now();
}

describe('a submitted venue', () => {
  async function launchWithSubmission() {
    const venue = await createVenue({
      status: 'submitted',
      lat: 45.76,
      lon: 4.84,
    });
    await launchAsCurator(`curator/venues/${venue.id}/listing`);
    return venue;
  }

  it("is listed with the curator's correction", async () => {
    const venue = await launchWithSubmission();

    await fillField('Address', '7 Mill Lane');
    await pressButton('Put on the map');

    await waitForDocuments('venues', { name: venue.name }, [
      { status: 'vetted', address: '7 Mill Lane' },
    ]);
  });

  it('is rejected with a reason', async () => {
    const venue = await launchWithSubmission();

    await pressButton(`Reject · ${venue.name}`);
    await fillField('Reason', 'Not specialty coffee.');
    await pressButton('Reject');

    await waitForDocuments('venues', { name: venue.name }, [
      { status: 'rejected', rejectionReason: 'Not specialty coffee.' },
    ]);
  });
});

describe('an owner claim', () => {
  async function launchWithClaim() {
    const [user, venue] = await Promise.all([createUser(), createVenue()]);
    const claim = await createClaim(user, venue, {
      createdAt: getQueueHeadTime(),
    });
    await launchAsCurator('curator/claims');
    return { user, venue, subject: `${claim.claimantName} · ${venue.name}` };
  }

  it('makes the claimant an owner when it is approved', async () => {
    const { user, venue, subject } = await launchWithClaim();

    await pressButton(`Approve · ${subject}`);

    await waitForDocuments('venues', { name: venue.name }, [
      { ownerIds: [user.id] },
    ]);
  });

  it('is rejected with a reason', async () => {
    const { venue, subject } = await launchWithClaim();

    await pressButton(`Reject · ${subject}`);
    await fillField('Reason', 'The café does not know you.');
    await pressButton('Reject');

    await waitForDocuments('ownerClaims', { venueId: venue.id }, [
      { status: 'rejected', reason: 'The café does not know you.' },
    ]);
  });

  it("is revoked from the venue's tools", async () => {
    const { owner, venue } = await createOwnedVenue();
    await createClaim(owner, venue, { status: 'approved' });
    await launchAsCurator(`curator/venues/${venue.id}`);

    await pressButton(/^Revoke · /);
    await fillField('Reason', 'The café was sold.');
    await pressButton('Revoke');

    await waitForDocuments('venues', { name: venue.name }, [{ ownerIds: [] }]);
  });
});

describe('a suggested edit', () => {
  async function launchWithAddressEdit(address: string) {
    const [user, venue] = await Promise.all([storeUser(), createVenue()]);
    await createEdit(
      user,
      venue,
      { field: 'address', value: address },
      getQueueHeadTime(),
    );
    await launchAsCurator('curator/edits');
    return { venue, subject: `${venue.name} · Address` };
  }

  it('changes the venue when it is accepted', async () => {
    const { venue, subject } = await launchWithAddressEdit('7 Mill Lane');

    await pressButton(`Accept · ${subject}`);

    await waitForDocuments('venues', { name: venue.name }, [
      { address: '7 Mill Lane' },
    ]);
  });

  it('is rejected with a reason', async () => {
    const { venue, subject } = await launchWithAddressEdit('7 Mill Lane');

    await pressButton(`Reject · ${subject}`);
    await fillField('Reason', 'That is the back door.');
    await pressButton('Reject');

    await waitForDocuments('venueEdits', { venueId: venue.id }, [
      { status: 'rejected', rejectionReason: 'That is the back door.' },
    ]);
  });
});
