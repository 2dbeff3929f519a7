import { screen } from '@testing-library/react-native';
import type { Venue } from '../../domain/venues/types';
import { createTemporaryBean } from '../support/beanFactories';
import { createDeviceAt } from '../support/createDeviceAt';
import { createId } from '../support/database';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { answerQuestions } from '../support/questionnaire';
import { createBarItem, createVenue } from '../support/venueFactories';

/** The test passes through ten screens, each loaded on first use. */
const TIMEOUT_MS = 180000;

async function createVenueServing(beanId: string): Promise<Venue> {
  const barItem = { beanId, method: 'v60', sinceAt: Date.now() } as const;
  const venue = await createVenue({ barSummary: [barItem] });
  await createBarItem({ ...barItem, venueId: venue.id });
  return venue;
}

async function completeOnboardingWithNewAccount(): Promise<void> {
  await pressButton('Continue');
  await pressButton('Allow location');
  await pressButton('Create account');
  await fillField('Your name', 'Noah Berg');
  await fillField('E-mail', `${createId('new')}@peaberry.test`);
  await fillField('Password', createId('password'));
  await pressButton('Create account');
}

async function completeQuestionnaire(): Promise<void> {
  await pressControl('tab', 'Lab');
  await pressButton('Find my taste');
  await answerQuestions(['Sparkling', 'Delicate', 'Honeyed', 'Dark roast']);
  await pressControl('checkbox', 'V60');
  await pressButton('Next');
  await pressButton('See my matches');
  await pressButton('See all matches');
}

it(
  'leads a new user from the first launch to the café that serves their best match',
  async () => {
    const bean = await createTemporaryBean({
      acidity: 5,
      body: 1,
      sweetness: 5,
      roast: 'dark',
    });
    const venue = await createVenueServing(bean.id);
    await launchApp({ isOnboarded: false, device: createDeviceAt(venue) });

    await completeOnboardingWithNewAccount();
    await completeQuestionnaire();
    await pressButton('Your best match');
    await pressButton(venue.name);

    expect(
      await screen.findByRole('heading', { name: venue.name }),
    ).toBeOnTheScreen();
    expect(
      await screen.findByRole('button', { name: bean.name }),
    ).toHaveTextContent(/^100/);
  },
  TIMEOUT_MS,
);
