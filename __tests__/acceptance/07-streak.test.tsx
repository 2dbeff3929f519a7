import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/interactions';
import {
  createBrewEntry,
  expectUserFields,
  getPastLocalDate,
} from '../support/journal/brewEntries';
import { launchApp } from '../support/launchApp';
import { createUser } from '../support/users';

async function launchWithThreeDayStreak() {
  const user = await createUser();
  // Logged long ago, so that only the brews of the test earn Miles.
  await Promise.all(
    [3, 2, 1].map(dayCount =>
      createBrewEntry(user, {
        localDate: getPastLocalDate(dayCount),
        createdAt: 0,
      }),
    ),
  );
  await launchApp({ user, path: 'brew' });
  await screen.findByText('3-day streak');
  return user;
}

async function repeatLastBrew(): Promise<void> {
  await pressButton('Kochere V60 again');
  await pressControl('radio', '4 stars');
  await pressButton('Save');
}

it('raises a streak of 3 that ended yesterday to 4, in three taps', async () => {
  const user = await launchWithThreeDayStreak();

  await repeatLastBrew();

  expect(await screen.findByText('4-day streak')).toBeOnTheScreen();
  await expectUserFields(user, { streakDays: 4, miles: 5 });
});

it('keeps the streak at 4 after a second brew today', async () => {
  const user = await launchWithThreeDayStreak();
  await repeatLastBrew();

  await repeatLastBrew();

  await screen.findByText('5 brews');
  expect(screen.getByText('4-day streak')).toBeOnTheScreen();
  await expectUserFields(user, { streakDays: 4, miles: 10 });
});
