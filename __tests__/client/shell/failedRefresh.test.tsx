import { screen } from '@testing-library/react-native';
import * as changesApi from '../../../src/api/changes';
import { AppError } from '../../../src/utils/errors';
import { setAppState } from '../../support/interactions';
import {
  createBrewEntry,
  getPastLocalDate,
} from '../../support/journal/brewEntries';
import { launchApp } from '../../support/launchApp';
import { registerTeardown } from '../../support/teardown';
import { createUser } from '../../support/users';

it.each([
  ['brew', '1-day streak'],
  ['journal/calendar', 'Longest streak'],
  ['journal/what-worked', 'Brew it again'],
  ['passport', 'Badges'],
])(
  '%s shows a failed refresh beside its stored data',
  async (path, content) => {
    const user = await createUser();
    await createBrewEntry(user, { localDate: getPastLocalDate(1) });
    await launchApp({ user, path });
    await screen.findByText(content);
    const fetchChanges = jest
      .spyOn(changesApi, 'fetchChanges')
      .mockRejectedValue(new AppError('timeout'));
    registerTeardown(() => fetchChanges.mockRestore());

    await setAppState('background');
    await setAppState('active');

    expect(
      await screen.findByText('This is taking too long. Please try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(content)).toBeOnTheScreen();
  },
);
