import { screen } from '@testing-library/react-native';
import { buildUser } from '../support/buildUser';
import { listMatchingDocuments } from '../support/database';
import { pressButton } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createOwnedVenue, createPost } from '../support/threadFactories';
import { sendPost, waitForSentPost } from '../support/threadInteractions';
import { createVenue } from '../support/venueFactories';

describe('acceptance check 12: owner badge', () => {
  it("shows the badge on an owner's reply in the venue's thread", async () => {
    const { owner, venue } = await createOwnedVenue();
    const question = await createPost(venue, buildUser());
    await launchApp({ user: owner, path: `venue/${venue.id}/thread` });

    await pressButton('Reply');
    await sendPost('Whole milk from a farm near Kolín.');
    await waitForSentPost(venue.id, 'Whole milk from a farm near Kolín.');

    expect(
      screen.getByText('Whole milk from a farm near Kolín.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Owner')).toBeOnTheScreen();
    expect(
      await listMatchingDocuments('threadPosts', { parentId: question.id }),
    ).toMatchObject([{ isOwner: true, authorName: venue.name }]);
  });

  it("shows no badge on the same person's post in another thread", async () => {
    const { owner } = await createOwnedVenue();
    const otherVenue = await createVenue();
    await launchApp({ user: owner, path: `venue/${otherVenue.id}/thread` });

    await sendPost('Lovely espresso.');
    await waitForSentPost(otherVenue.id, 'Lovely espresso.');

    expect(screen.queryByText('Owner')).not.toBeOnTheScreen();
    expect(
      await listMatchingDocuments('threadPosts', { venueId: otherVenue.id }),
    ).toMatchObject([{ isOwner: false, authorName: owner.displayName }]);
  });
});
