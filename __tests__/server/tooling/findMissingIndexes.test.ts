import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Query } from 'firebase-admin/firestore';
import { fetchIndexUsage } from '../../../dev/indexes/fetchIndexUsage';
import { findMissingIndexes } from '../../../dev/indexes/findMissingIndexes';
import { createId } from '../../support/database';
import { registerTeardown } from '../../support/teardown';

type QueryBuilder = (posts: Query) => Query;

const DECLARED_INDEX = {
  collectionGroup: 'posts',
  queryScope: 'COLLECTION',
  fields: [
    { fieldPath: 'venueId', order: 'ASCENDING' },
    { fieldPath: 'status', order: 'ASCENDING' },
    { fieldPath: 'createdAt', order: 'DESCENDING' },
  ],
};

/** Runs a query of visible posts in a new project, and returns the indexes that it lacks. */
async function checkQuery(buildQuery: QueryBuilder) {
  const projectId = createId('demo');
  const app = initializeApp({ projectId }, projectId);
  registerTeardown(() => deleteApp(app));
  await buildQuery(
    getFirestore(app).collection('posts').where('status', '==', 'visible'),
  ).get();
  return findMissingIndexes(await fetchIndexUsage(projectId), [DECLARED_INDEX]);
}

it.each<[string, QueryBuilder]>([
  ['one filter', posts => posts],
  ['equality filters', posts => posts.where('venueId', '==', 'venue')],
  ['an array filter', posts => posts.where('tags', 'array-contains', 'milk')],
  [
    'a declared index',
    posts => posts.where('venueId', '==', 'venue').orderBy('createdAt', 'desc'),
  ],
])('accepts a query with %s', async (_title, buildQuery) => {
  expect(await checkQuery(buildQuery)).toEqual([]);
});

it.each<[string, QueryBuilder]>([
  ['an ascending sort', posts => posts.orderBy('updatedAt')],
  ['a range filter', posts => posts.where('replyCount', '>', 0)],
  [
    'the reverse of a declared sort',
    posts => posts.where('venueId', '==', 'venue').orderBy('createdAt'),
  ],
])('reports a query with %s', async (_title, buildQuery) => {
  expect(await checkQuery(buildQuery)).toMatchObject([
    { collectionGroup: 'posts' },
  ]);
});
