import { screen } from '@testing-library/react-native';
import {
  createTasteProfile,
  createTemporaryBean,
} from '../support/beanFactories';
import { pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createUser } from '../support/users';

/** The smoky bean would be first both by score and by name. */
async function openLabExcludingSmoky() {
  const taste = { acidity: 1, body: 5, sweetness: 1, roast: 'dark' } as const;
  const user = await createUser();
  await createTasteProfile(user.id, { ...taste, excludedNotes: ['smoky'] });
  await createTemporaryBean({
    ...taste,
    name: '1 Campfire',
    notes: ['cocoa', 'smoky'],
  });
  await createTemporaryBean({
    ...taste,
    name: 'Malt House',
    body: 4,
    notes: ['malt'],
  });
  await launchApp({ user, path: 'lab' });
  await screen.findByText('Malt House');
}

it('lists no smoky bean while the profile excludes smoky', async () => {
  await openLabExcludingSmoky();

  expect(screen.queryByText('1 Campfire')).not.toBeOnTheScreen();
});

it('shows the manual filters and the smoky bean with the profile off', async () => {
  await openLabExcludingSmoky();

  await pressControl('switch', 'Match beans to my taste');

  expect(await screen.findByText('1 Campfire')).toBeOnTheScreen();
  for (const name of ['Origin', 'Process', 'Roast', 'Notes']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
