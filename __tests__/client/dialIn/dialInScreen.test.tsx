import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { buildDialInAttempt } from '../../support/buildDialInAttempt';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { createBrewEntry } from '../../support/journal/brewEntries';
import { launchApp } from '../../support/launchApp';
import { createUser } from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

async function submitShot({
  dose,
  shotYield,
  time,
  taste,
}: Record<'dose' | 'shotYield' | 'time' | 'taste', string>) {
  await fillField('Dose', dose);
  await fillField('Yield', shotYield);
  await fillField('Time', time);
  await pressControl('radio', taste);
  await pressButton('Save shot and get advice');
}

it('prefills the next shot with the suggested yield', async () => {
  await launchApp({ user: await createUser(), path: 'dial-in' });

  await submitShot({
    dose: '18,5',
    shotYield: '50',
    time: '20',
    taste: 'Sour',
  });

  expect(
    await screen.findByRole('heading', { name: /Stop earlier, at 37/ }),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByLabelText('Yield')).toHaveDisplayValue('37'),
  );
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('18.5');
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('');
});

it('announces the suggestion to a screen reader', async () => {
  await launchApp({ user: await createUser(), path: 'dial-in' });

  await submitShot({ dose: '18', shotYield: '36', time: '20', taste: 'Sour' });

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Grind finer',
    ),
  );
});

it('saves a balanced shot to the journal in one tap', async () => {
  const user = await createUser();
  await launchApp({ user, path: 'dial-in' });
  await submitShot({
    dose: '18',
    shotYield: '36',
    time: '28',
    taste: 'Balanced',
  });

  await pressButton('Save to journal');

  await screen.findByRole('button', { name: 'View in journal' });
  await waitUntil(async () =>
    expect(
      await listMatchingDocuments('brewEntries', { userId: user.id }),
    ).toMatchObject([{ method: 'espresso', doseG: 18, yieldG: 36, timeS: 28 }]),
  );
  await waitUntil(async () =>
    expect(
      await listMatchingDocuments('dialIns', { userId: user.id }),
    ).toMatchObject([{ brewEntryId: expect.any(String) }]),
  );
});

it('offers to save a shot again after its journal entry is deleted', async () => {
  const user = await createUser();
  const entry = await createBrewEntry(user);
  await storeDocument(
    'dialIns',
    buildDialInAttempt(user.id, { brewEntryId: entry.id }),
  );
  await launchApp({ user, path: 'dial-in' });
  await pressButton('View in journal');

  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Save to journal' }),
  ).toBeOnTheScreen();
});

it('counts the attempts beyond the newest 30 in a shot number', async () => {
  const user = await createUser();
  await Promise.all(
    range(32).map(index =>
      storeDocument(
        'dialIns',
        buildDialInAttempt(user.id, {
          id: `attempt-${user.id}-${index}`,
          createdAt: Date.parse('2026-03-10') + index,
        }),
      ),
    ),
  );

  await launchApp({ user, path: 'dial-in' });

  expect(await screen.findByText('After shot 32')).toBeOnTheScreen();
  expect(screen.getByLabelText('Delete shot 3')).toBeOnTheScreen();
});

it('asks for the taste when it is missing', async () => {
  await launchApp({ path: 'dial-in' });
  await fillField('Time', '28');

  await pressButton('Save shot and get advice');

  expect(
    await screen.findByText('Choose how the shot tasted.'),
  ).toBeOnTheScreen();
});

it('shows the ratio and time of the latest shot against their targets', async () => {
  const user = await createUser();
  await storeDocument('dialIns', buildDialInAttempt(user.id, { timeS: 39 }));

  await launchApp({ user, path: 'dial-in' });

  expect(
    await screen.findByLabelText(/^Time: 39\ss\. Target: 25–32\ss$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Ratio: 1:2. Target: 1:2')).toBeOnTheScreen();
});

it('offers a first shot offline without reporting an error', async () => {
  const device = createFakeServices();
  device.network.setOnline(false);

  await launchApp({ user: await createUser(), device, path: 'dial-in' });

  await screen.findByText('Your target');
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
