import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { listMatchingDocuments } from '../../support/database';
import { fillField, pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { completeSignIn } from '../../support/signIn';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

it('shows an error instead of an empty form for a bag that could not be read', async () => {
  const device = createFakeServices();
  device.network.setOnline(false);

  await launchApp({
    user: await createUser(),
    device,
    path: 'journal/bag?beanId=bag-1',
  });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
});

it("saves a guest's bag after sign-in", async () => {
  const user = await createUser();
  await launchApp({ path: 'journal/bag' });
  await fillField('Name', 'Gift from Ola');
  await pressButton('Save');

  await completeSignIn(user);

  await waitUntil(async () =>
    expect(
      await listMatchingDocuments('personalBeans', { userId: user.id }),
    ).toMatchObject([{ name: 'Gift from Ola' }]),
  );
});
