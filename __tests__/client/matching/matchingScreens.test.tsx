import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { getFamilyNotes } from '../../../domain/beans/flavorNotes';
import type { TasteAnswers } from '../../../domain/matching/types';
import { buildPersonalBean } from '../../support/beanBuilders';
import {
  createBean,
  createBeanRating,
  createTasteProfile,
} from '../../support/beanFactories';
import {
  createId,
  listMatchingDocuments,
  storeDocument,
} from '../../support/database';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { answerQuestions } from '../../support/questionnaire';
import { completeSignIn } from '../../support/signIn';
import { createUser } from '../../support/users';

async function createUserWithProfile(answers: Partial<TasteAnswers> = {}) {
  const user = await createUser();
  await createTasteProfile(user.id, answers);
  return user;
}

function createUnscoredPersonalBean(userId: string) {
  return storeDocument('personalBeans', {
    ...buildPersonalBean({ userId }),
    updatedAt: Date.now(),
  });
}

function expectStoredDocuments(
  collection: string,
  userId: string,
  expected: object[],
) {
  return waitFor(async () => {
    expect(await listMatchingDocuments(collection, { userId })).toMatchObject(
      expected,
    );
  });
}

describe('Lab', () => {
  it("counts the results of a guest's search and filter", async () => {
    const roasterName = createId('roaster');
    const honeyBean = await createBean({ roasterName, process: 'honey' });
    await createBean({ roasterName, process: 'washed' });
    await launchApp({ path: 'lab' });

    await fillField('Search beans, roasters, notes', roasterName);
    await pressButton('Process');
    await pressButton('Honey');
    await pressButton('Show 1 bean');

    expect(
      await screen.findByRole('heading', { name: '1 bean' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(honeyBean.name)).toBeOnTheScreen();
  });
});

describe('the questionnaire', () => {
  it('keeps an answer when going back', async () => {
    await launchApp({ path: 'questionnaire' });
    await answerQuestions(['Juicy']);

    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Juicy' })).toBeChecked();
  });

  it('opens for a guest on a first launch without a connection', async () => {
    const device = createFakeServices();
    device.network.setOnline(false);

    await launchApp({ device, path: 'questionnaire' });

    expect(
      await screen.findByRole('radio', { name: 'Juicy' }),
    ).toBeOnTheScreen();
  });

  it('asks before discarding an answer', async () => {
    await launchApp({ path: 'questionnaire' });
    await pressControl('radio', 'Juicy');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it("summarizes a guest's answers after sign-in", async () => {
    const user = await createUser();
    await launchApp({ path: 'questionnaire' });
    await answerQuestions(['Juicy', 'Light', 'Sweet', 'Light roast']);
    await pressButton('Next');

    await pressButton('See my matches');
    await completeSignIn(user);

    expect(
      await screen.findByText(/^Juicy, light,? and sweet$/),
    ).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('lists no top matches without a profile', async () => {
    const user = await createUser();
    await createUnscoredPersonalBean(user.id);

    await launchApp({ user, path: 'taste-summary' });

    await screen.findByRole('button', { name: 'Find my taste' });
    expect(screen.queryByText('Your top matches')).not.toBeOnTheScreen();
  });
});

describe('the profile editor', () => {
  async function openProfileWithRating() {
    const user = await createUserWithProfile();
    const bean = await createBean({ notes: ['jasmine'] });
    await createBeanRating({ userId: user.id, beanId: bean.id, score: 5 });
    await launchApp({ user, path: 'taste-profile' });
    return bean;
  }

  it('excludes a whole family and keeps the other answers', async () => {
    const user = await createUserWithProfile({ acidity: 2 });
    await launchApp({ user, path: 'taste-profile' });

    await pressButton('Flavour notes');
    await pressButton('Roasted');
    await pressButton('Whole family');
    await pressButton('Save');

    await expectStoredDocuments('tasteProfiles', user.id, [
      { acidity: 2, excludedNotes: getFamilyNotes('roasted') },
    ]);
  });

  it('confirms a changed answer', async () => {
    const user = await createUserWithProfile();
    await launchApp({ user, path: 'taste-profile' });
    await pressButton('Roast');
    await pressControl('radio', 'Dark roast');

    await pressButton('Save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('describes what the ratings have taught', async () => {
    await openProfileWithRating();

    expect(
      await screen.findByText(
        /^You rate floral, washed,? and light-roast coffees higher\.$/,
      ),
    ).toBeOnTheScreen();
  });

  it('forgets what a removed rating taught', async () => {
    const bean = await openProfileWithRating();

    await pressButton(`Remove your rating of ${bean.name}`);

    expect(
      await screen.findByText(/^Rate beans that you loved/),
    ).toBeOnTheScreen();
  });

  it('restores a removed rating with Undo', async () => {
    const bean = await openProfileWithRating();
    await pressButton(`Remove your rating of ${bean.name}`);

    await pressButton('Undo');

    expect(await screen.findByRole('radio', { name: '5 stars' })).toBeChecked();
  });
});

describe('Bean', () => {
  it('shows 0 and names the note of an excluded bean', async () => {
    const user = await createUserWithProfile({ excludedNotes: ['smoky'] });
    const bean = await createBean({ notes: ['cocoa', 'smoky'] });

    await launchApp({ user, path: `bean/${bean.id}` });

    expect(await screen.findByText('You avoid: smoky.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Match score 0')).toBeOnTheScreen();
  });

  it('names a close roast instead of describing it', async () => {
    const user = await createUserWithProfile({ body: 2 });
    const bean = await createBean({ acidity: 4, body: 2, sweetness: 4 });

    await launchApp({ user, path: `bean/${bean.id}` });

    expect(
      await screen.findByText('Your kind of body and roast.'),
    ).toBeOnTheScreen();
  });

  it('opens the editor of a personal bean that has no score', async () => {
    const user = await createUser();
    const bean = await createUnscoredPersonalBean(user.id);
    await launchApp({ user, path: `bean/${bean.id}` });

    await pressButton('Add details');

    expect(await screen.findByDisplayValue(bean.name)).toBeOnTheScreen();
  });

  it('says what a rating moved while offline', async () => {
    const user = await createUserWithProfile();
    const bean = await createBean({ notes: ['blueberry', 'jasmine'] });
    const { device } = await launchApp({ user, path: `bean/${bean.id}` });
    await screen.findByText('Made for you');
    // A saved neutral rating shows that the account has loaded, and changes no weight.
    await pressControl('radio', '3 stars');
    await screen.findByText('Saved. Your list stays as it is');
    await act(async () => device.network.setOnline(false));

    await pressControl('radio', '5 stars');

    expect(
      await screen.findByText('Berry and floral beans moved up your list'),
    ).toBeOnTheScreen();
  });

  it('announces what a rating moved to a screen reader', async () => {
    const user = await createUserWithProfile();
    const bean = await createBean({ notes: ['jasmine'] });
    await launchApp({ user, path: `bean/${bean.id}` });
    await screen.findByLabelText(/^Match score/);

    await pressControl('radio', '5 stars');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Floral beans moved up your list',
      ),
    );
  });

  it('stores Want with the chosen radius', async () => {
    const user = await createUser();
    const bean = await createBean();
    await launchApp({ user, path: `bean/${bean.id}` });

    await pressButton('Want');
    await pressButton('Alert when on bar');
    await pressControl('radio', 'Within 25 km');

    await expectStoredDocuments('wanted', user.id, [
      { beanId: bean.id, radiusKm: 25 },
    ]);
  });

  it('stops suggesting Want for a bean that is wanted', async () => {
    const bean = await createBean();
    await launchApp({ user: await createUser(), path: `bean/${bean.id}` });
    await screen.findByText(/^Tap Want/);

    await pressButton('Want');

    await screen.findByRole('button', { name: 'Wanted' });
    expect(screen.queryByText(/^Tap Want/)).not.toBeOnTheScreen();
  });

  it('explains a link to an unknown bean', async () => {
    await launchApp({ path: `bean/${createId('bean')}` });

    expect(
      await screen.findByText('This bean is no longer listed'),
    ).toBeOnTheScreen();
  });
});
