import type { PersonalBean } from '../../../domain/beans/types';
import { PERSONAL_BEAN_ID } from '../../seed/journal/brewSeries';
import type { SeedContext } from '../../seed/seedContext';
import type { Scenario } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

const login = 'regular-drinker';

const UNSCORED_BEAN: PersonalBean = {
  id: 'personal-market-bag',
  userId: login,
  name: 'Saturday market bag',
  roasterName: null,
  origin: null,
  process: null,
  roast: null,
  notes: [],
};

function seedUnscoredBean({ now, writeDocuments }: SeedContext): Promise<void> {
  return writeDocuments('personalBeans', [
    { ...UNSCORED_BEAN, updatedAt: now },
  ]);
}

const bean: Scenario = {
  name: 'matching-bean',
  path: 'bean/guji-hambela',
  login,
};

// Writes happen offline or on a stalled connection, so they never change the seeded data.
export const scenarios: Scenario[] = [
  bean,
  ...buildReadScenarios(bean),
  {
    ...bean,
    name: 'matching-bean-rated',
    async steps({ setConnection, pressText, t }) {
      await setConnection('stalled');
      await pressText(t('common:stars', { count: 5 }));
    },
  },
  {
    name: 'matching-bean-rated-offline',
    path: 'bean/nyeri-peaberry',
    login,
    height: 1200,
    async steps({ setConnection, pressText, t }) {
      await setConnection('offline');
      await pressText(t('common:stars', { count: 5 }));
    },
  },
  {
    name: 'matching-bean-rating-removed',
    path: 'bean/sidama-bensa',
    login,
    async steps({ setConnection, pressText, t }) {
      await setConnection('stalled');
      await pressText(t('matching:rating.remove'));
    },
  },
  {
    ...bean,
    name: 'matching-bean-want-added',
    async steps({ setConnection, pressText, t }) {
      await setConnection('stalled');
      await pressText(t('matching:want.add'));
    },
  },
  { name: 'matching-bean-wanted', path: 'bean/volcan-natural-gesha', login },
  {
    name: 'matching-bean-notifications-denied',
    path: 'bean/kiambu-sl28',
    login,
    height: 1200,
    permissions: { notifications: 'denied' },
  },
  {
    name: 'matching-bean-radius',
    path: 'bean/boquete-gesha',
    login,
    steps: ({ pressText, t }) => pressText(t('matching:want.alertTitle')),
  },
  { name: 'matching-bean-poor', path: 'bean/mogiana-sunrise', login },
  { name: 'matching-bean-excluded', path: 'bean/night-tram-espresso', login },
  { name: 'matching-bean-guest', path: 'bean/huehuetenango-la-bolsa' },
  { name: 'matching-bean-missing', path: 'bean/unknown' },
  { name: 'matching-bean-personal', path: `bean/${PERSONAL_BEAN_ID}`, login },
  {
    name: 'matching-bean-personal-unscored',
    path: `bean/${UNSCORED_BEAN.id}`,
    login,
    seedSteps: [seedUnscoredBean],
  },
];
