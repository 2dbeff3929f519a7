import { screen } from '@testing-library/react-native';
import { getClaimId } from '../../../domain/business/claims';
import { decideClaim } from '../../../functions/src/curation/decideClaim';
import { runAsCurator } from '../../support/businessFactories';
import { fillField, pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { createOwnedVenue } from '../../support/threadFactories';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitForDocuments } from '../../support/waitForDocuments';

it('opens Business after an approved claim, without a new sign-in', async () => {
  const [user, venue] = await Promise.all([createUser(), createVenue()]);
  await launchApp({ user, path: `venue/${venue.id}` });
  await pressButton(/Own this place/);
  await fillField('How can we confirm it is yours?', 'I am on the website.');
  await pressButton('Send claim');
  await waitForDocuments('ownerClaims', { userId: user.id }, [
    { status: 'pending' },
  ]);

  await runAsCurator(decideClaim, {
    claimId: getClaimId(user.id, venue.id),
    rejectionReason: null,
  });
  await pressButton('Manage this place');
  await pressButton('QR code and stamp');

  expect(
    await screen.findByLabelText(`Check-in code of ${venue.name}`),
  ).toBeOnTheScreen();
});

it('offers Business instead of a claim when the guest signs in as the owner', async () => {
  const { owner, venue } = await createOwnedVenue();
  await launchApp({ path: `venue/${venue.id}/claim` });

  await pressButton('Sign in');
  await completeSignIn(owner);

  expect(
    await screen.findByRole('button', { name: 'Manage this place' }),
  ).toBeOnTheScreen();
});

it("does not open another owner's bar", async () => {
  const [{ owner }, venue] = await Promise.all([
    createOwnedVenue(),
    createVenue(),
  ]);

  await launchApp({ user: owner, path: `business/${venue.id}/bar` });

  expect(
    await screen.findByText('You do not manage this place'),
  ).toBeOnTheScreen();
});

it('opens the linked screen once a guest signs in as the owner', async () => {
  const { owner, venue } = await createOwnedVenue();
  await launchApp({ path: `business/${venue.id}/bar` });

  await pressButton('Sign in');
  await completeSignIn(owner);

  expect(
    await screen.findByRole('button', { name: 'Put a bean on bar' }),
  ).toBeOnTheScreen();
});
