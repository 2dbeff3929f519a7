import { AggregateField } from 'firebase-admin/firestore';
import { getBlockId } from '../../domain/threads/documentIds';
import { COMMUNITY_MEMBERS } from './communityMembers';
import type { SeedContext } from './seedContext';
import { buildSeedNotifications } from './threads/buildSeedNotifications';
import { buildSeedPosts } from './threads/buildSeedPosts';
import { buildSeedCase, buildSeedReports } from './threads/buildSeedReports';
import { THREAD_SCRIPTS } from './threads/threadScripts';

export async function seedThreads({
  firestore,
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const posts = buildSeedPosts(now);
  // Notifications go first, or the post trigger would create them with the current time.
  await writeDocuments('notifications', buildSeedNotifications(posts, now));
  await writeDocuments('threadPosts', posts);
  await writeDocuments(
    'moderationCases',
    posts.flatMap(post => buildSeedCase(post) ?? []),
  );
  await writeDocuments('reports', posts.flatMap(buildSeedReports));
  await writeDocuments('blocks', [
    {
      id: getBlockId('curator', 'sam'),
      userId: 'curator',
      blockedUserId: 'sam',
      blockedName: COMMUNITY_MEMBERS.sam,
      createdAt: now,
    },
  ]);

  for (const venueId of Object.keys(THREAD_SCRIPTS)) {
    const totals = await firestore
      .collection('threadPosts')
      .where('venueId', '==', venueId)
      .aggregate({ postCount: AggregateField.sum('countedPostCount') })
      .get();
    await writeDocuments('venues', [{ id: venueId, ...totals.data() }]);
  }
}
