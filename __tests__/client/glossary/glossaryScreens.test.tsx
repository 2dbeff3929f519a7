import { screen } from '@testing-library/react-native';
import { createId } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createUser } from '../../support/users';

it('replaces a missing entry by the list of all entries', async () => {
  await launchApp({ path: `learn/${createId('term')}` });

  await pressButton('Browse all entries');

  await screen.findByRole('heading', { name: 'In depth' });
  expect(
    screen.queryByText('This entry is not available', {
      includeHiddenElements: true,
    }),
  ).not.toBeOnTheScreen();
});

it('does not offer an entry as its own related term', async () => {
  const user = await createUser({ role: 'curator' });
  await launchApp({ user, path: 'learn/chemex' });
  await pressButton('Edit entry');
  await pressControl('radio', 'English');
  await pressButton(/^Related terms/);

  await fillField('Search for a term', 'chemex');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
