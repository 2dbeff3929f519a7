import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { storeRefusedWrites } from '../../../dev/storeRefusedWrites';
import { pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { createUser } from '../../support/users';

const TEXT = 'Is the Kenyan on batch brew?';

async function openRefusedPost() {
  const user = await createUser();
  const device = createFakeServices();
  await storeRefusedWrites(device.storage, user.id, [
    { title: 'Your post', text: TEXT },
  ]);
  return launchApp({ user, device, path: 'not-saved' });
}

it('shares the text of a refused write', async () => {
  const { device } = await openRefusedPost();

  await pressButton('Copy or share');

  expect(device.share.texts).toEqual([{ message: TEXT }]);
});

it('keeps the text when its removal is cancelled', async () => {
  await openRefusedPost();

  await pressButton(/^Remove.*Your post/);
  await pressButton('Cancel');

  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
});

it('removes the text after a confirmation', async () => {
  await openRefusedPost();

  await pressButton(/^Remove.*Your post/);
  await pressButton('Remove');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});
