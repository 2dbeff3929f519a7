import { firestore } from '../../../functions/src/shared/admin';
import { findDocument } from '../../../functions/src/shared/documents';
import { createOwnedVenue, createPost } from '../../support/threadFactories';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

it("renames the user's posts, except those signed by their venue", async () => {
  const { owner, venue } = await createOwnedVenue();
  const ownerPost = await createPost(venue, owner, {
    isOwner: true,
    authorName: venue.name,
  });
  const personalPost = await createPost(await createVenue(), owner);

  await firestore.doc(`users/${owner.id}`).update({ displayName: 'New Name' });

  await waitUntil(async () => {
    const posts = await Promise.all(
      [personalPost, ownerPost].map(({ id }) =>
        findDocument(`threadPosts/${id}`),
      ),
    );
    expect(posts).toMatchObject([
      { authorName: 'New Name' },
      { authorName: venue.name },
    ]);
  });
});
