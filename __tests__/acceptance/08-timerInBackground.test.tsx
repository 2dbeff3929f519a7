import { screen, waitFor } from '@testing-library/react-native';
import { buildRecipe, buildSteps } from '../support/buildRecipe';
import { storeDocument } from '../support/database';
import { fillField, pressButton, setAppState } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { registerTeardown } from '../support/teardown';
import { createUser } from '../support/users';

let now: number;

beforeEach(() => {
  now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => now);
  registerTeardown(() => {
    clock.mockRestore();
    return setAppState('active');
  });
});

async function startBrew(durationsS = [30, 30, 60]) {
  const recipe = await storeDocument(
    'recipes',
    buildRecipe({ visibility: 'public', steps: buildSteps(durationsS) }),
  );
  const app = await launchApp({ path: `recipe/${recipe.id}` });
  await pressButton('Start brewing');
  await pressButton('Start');
  return app;
}

async function stayInBackground(durationS: number): Promise<void> {
  await setAppState('background');
  now += durationS * 1000;
  await setAppState('active');
}

function expectCountdown(time: string): Promise<void> {
  return waitFor(() =>
    expect(screen.getByRole('timer')).toHaveTextContent(time),
  );
}

it('has 20 s left of a 30 s step after 10 s in the background', async () => {
  await startBrew();

  await stayInBackground(10);

  await expectCountdown('0:20');
});

it('catches up over two steps without a haptic', async () => {
  const { device } = await startBrew();

  await stayInBackground(75);

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
  await expectCountdown('0:45');
  expect(device.haptics.playedKinds).toEqual([]);
});

it('plays one haptic when a step ends in the foreground', async () => {
  const { device } = await startBrew([1, 60]);

  now += 1000;

  await screen.findByText('Step 2 of 2');
  expect(device.haptics.playedKinds).toEqual(['success']);
});

it('re-renders only the countdown on a tick', async () => {
  await startBrew();
  const getRenderedProps = () => [
    screen.getByText('Instruction 1').props,
    screen.getByRole('button', { name: 'Pause' }).props,
  ];
  const [instructionProps, controlProps] = getRenderedProps();

  now += 1000;

  await expectCountdown('0:29');
  expect(getRenderedProps()[0]).toBe(instructionProps);
  expect(getRenderedProps()[1]).toBe(controlProps);
});

it('schedules a notification for each step end in the background', async () => {
  const { device } = await startBrew([30, 30]);

  await setAppState('background');

  expect(device.localNotifications.scheduled).toMatchObject([
    { showAt: now + 30000, body: 'Instruction 2' },
    { showAt: now + 60000, body: 'Your coffee is ready' },
  ]);
});

it('leaves no notification scheduled while paused', async () => {
  const { device } = await startBrew();
  await stayInBackground(5);
  await pressButton('Pause');

  await setAppState('background');

  expect(device.localNotifications.scheduled).toEqual([]);
});

it('resumes the brew offline after the app is killed', async () => {
  const { device, killApp } = await startBrew();
  await killApp();
  now += 40000;
  device.network.setOnline(false);

  await launchApp({ device });

  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
  await expectCountdown('0:20');
});

it('prefills a journal entry with the scaled amounts and the actual time', async () => {
  const recipe = await storeDocument(
    'recipes',
    buildRecipe({ visibility: 'public', steps: buildSteps([120]) }),
  );
  await launchApp({ user: await createUser(), path: `recipe/${recipe.id}` });
  await fillField('Dose', '18');
  await pressButton('Start brewing');
  await pressButton('Start');
  now += 95000;
  await pressButton('Skip step');

  await pressButton('Log this brew');

  expect(await screen.findByLabelText('Time')).toHaveDisplayValue('1:35');
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18');
  expect(screen.getByLabelText('Water')).toHaveDisplayValue('300');
});
