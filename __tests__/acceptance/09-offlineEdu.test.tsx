import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createTemporaryBean } from '../support/beanFactories';
import { createId } from '../support/database';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createUser } from '../support/users';

it('opens the anaerobic article from a bean in airplane mode', async () => {
  const bean = await createTemporaryBean({ process: 'anaerobic' });
  const { device } = await launchApp({ path: `bean/${bean.id}` });
  await screen.findByRole('link', { name: 'Anaerobic' });
  await act(async () => device.network.setOnline(false));

  await pressControl('link', 'Anaerobic');

  expect(await screen.findByText(/ferment in a sealed tank/)).toBeOnTheScreen();
});

it('finds and opens an article on a first launch in airplane mode', async () => {
  const device = createFakeServices();
  device.network.setOnline(false);
  await launchApp({ device, path: 'learn' });

  await fillField('Search for a term', 'anaerobc');
  await pressButton(/^Anaerobic fermentation/);

  expect(await screen.findByText(/A one-way valve/)).toBeOnTheScreen();
});

it("keeps a curator's new entry for offline use", async () => {
  const title = createId('Cascara');
  const { device, killApp } = await launchApp({
    user: await createUser({ role: 'curator' }),
    path: 'learn',
  });
  await pressButton('Add an entry');
  await pressControl('radio', 'English');
  await fillField('Title', title);
  await fillField('Text', 'Dried cherry skins, brewed like tea.');
  await pressButton('Save');
  await fillField('Search for a term', title);
  await screen.findByText(title);
  await killApp();
  device.network.setOnline(false);

  await launchApp({ user: await createUser(), device, path: 'learn' });
  await fillField('Search for a term', title);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
