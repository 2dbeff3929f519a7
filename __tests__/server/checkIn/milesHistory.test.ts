import { range } from 'es-toolkit';
import { fetchMilesEvents } from '../../../src/api/passport';
import { storeDocument } from '../../support/database';
import { createSignedInClient, createUser } from '../../support/users';

it('loads older Miles events that share one time', async () => {
  const user = await createUser();
  const event = {
    userId: user.id,
    kind: 'visit',
    points: 20,
    createdAt: Date.now(),
  };
  await Promise.all(
    range(10, 36).map(index =>
      storeDocument('milesEvents', {
        ...event,
        id: `${user.id}_${index}`,
        subjectName: `Café ${index}`,
      }),
    ),
  );
  const client = await createSignedInClient(user);
  const firstPage = await fetchMilesEvents(client, user.id);

  const secondPage = await fetchMilesEvents(
    client,
    user.id,
    firstPage.items.at(-1),
  );

  expect(secondPage).toMatchObject({
    items: [{ subjectName: 'Café 10' }],
    hasMore: false,
  });
});
