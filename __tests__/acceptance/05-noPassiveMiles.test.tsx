import { screen } from '@testing-library/react-native';
import { findLiveUser } from '../../functions/src/shared/findLiveUser';
import { setAppState } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { createUser } from '../support/users';

it('keeps Miles at 0 when the app is opened and closed five times', async () => {
  const user = await createUser();
  let device;

  for (let launchIndex = 0; launchIndex < 5; launchIndex++) {
    const app = await launchApp({ user, device, path: 'profile' });
    await screen.findByText(user.displayName);
    await setAppState('background');
    await setAppState('active');
    await app.killApp();
    device = app.device;
  }

  expect(await findLiveUser(user.id)).toMatchObject({ miles: 0 });
});
