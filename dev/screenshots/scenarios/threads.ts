import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { PostingPause } from '../../../domain/threads/types';
import type { SeedStep } from '../../seed/seedContext';
import { seedThreads } from '../../seed/seedThreads';
import { seedVenues } from '../../seed/seedVenues';
import type { Scenario, ScenarioActions } from '../scenario';
import { failStorage, stallStorage } from '../scenarioSteps';
import { extendScenario } from '../stateScenarios';

const THREAD_PATH = 'venue/lantern-room/thread';
const THREAD: Scenario = {
  name: 'threads',
  path: THREAD_PATH,
  login: 'regular-drinker',
};
const SINGLE_POST = { ...THREAD, path: 'venue/vltava-roastworks/thread' };

function fillComposer({ fillField, t }: ScenarioActions): Promise<void> {
  return fillField(
    t('threads:composer.placeholder'),
    'Coming on Saturday for the cupping.',
  );
}

async function writePost(actions: ScenarioActions): Promise<void> {
  await fillComposer(actions);
  await actions.pressText(actions.t('threads:composer.send'));
}

/** Offline, so the scenario leaves the seeded thread unchanged. */
async function writePostOffline(actions: ScenarioActions): Promise<void> {
  await actions.setConnection('offline');
  await writePost(actions);
}

function openLastMenu({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('common:moreActions'));
}

function buildPauseScenario(
  name: string,
  cause: PostingPause['cause'],
  durationMs: number,
): Scenario {
  const userId = 'regular-drinker';
  const seedPause: SeedStep = ({ now, writeDocuments }) =>
    writeDocuments('postingPauses', [
      { id: userId, userId, cause, endsAt: now + durationMs },
    ]);
  return { ...THREAD, name, seedSteps: [seedVenues, seedThreads, seedPause] };
}

const SENDING = extendScenario(THREAD, 'sending', async actions => {
  await actions.setConnection('stalled');
  await writePost(actions);
});
const OWN_MENU = extendScenario(
  { ...SENDING, name: 'threads-own' },
  'menu',
  openLastMenu,
);
const EDIT = extendScenario(OWN_MENU, 'edit', ({ pressText, t }) =>
  pressText(t('common:edit')),
);
const MENU = extendScenario(SINGLE_POST, 'menu', openLastMenu);
const REPORT = extendScenario(MENU, 'report', async ({ pressText, t }) => {
  await pressText(t('threads:safety.reportPost'));
  await pressText(t('threads:reasons.spam'));
});

const READING_SCENARIOS: Scenario[] = [
  { ...THREAD, name: 'threads-thread' },
  { ...THREAD, name: 'threads-long', height: 2400 },
  {
    name: 'threads-older-page',
    path: THREAD_PATH,
    steps: ({ scrollToText, t }) => scrollToText(t('threads:showEarlier')),
  },
  extendScenario(THREAD, 'answered', ({ pressText, t }) =>
    pressText(t('threads:answeredFilter')),
  ),
  extendScenario(SINGLE_POST, 'answered-empty', ({ pressText, t }) =>
    pressText(t('threads:answeredFilter')),
  ),
  {
    name: 'threads-linked-reply',
    path: `${THREAD_PATH}?postId=lantern-recipe-kalita`,
  },
  {
    name: 'threads-linked-old-post',
    path: `${THREAD_PATH}?postId=lantern-grinding-answer`,
  },
  {
    name: 'threads-linked-missing',
    path: `${THREAD_PATH}?postId=lantern-insult`,
  },
  { ...THREAD, name: 'threads-hidden-own', path: 'venue/paper-crane/thread' },
  { name: 'threads-owner-post', path: 'venue/north-slope/thread' },
  { name: 'threads-empty', path: 'venue/vinice/thread' },
  { name: 'threads-unavailable', path: 'venue/unknown/thread' },
  { name: 'threads-loading', path: THREAD_PATH, connection: 'stalled' },
  { name: 'threads-error', path: THREAD_PATH, connection: 'offline' },
  {
    name: 'threads-venue-preview',
    path: 'venue/lantern-room',
    steps: ({ scrollToText, t }) => scrollToText(t('threads:join')),
  },
];

const WRITING_SCENARIOS: Scenario[] = [
  SENDING,
  extendScenario(THREAD, 'offline', writePostOffline),
  extendScenario(THREAD, 'saving', async actions => {
    await stallStorage(actions);
    await writePost(actions);
  }),
  extendScenario(THREAD, 'save-error', async actions => {
    await fillComposer(actions);
    await failStorage(actions);
    await actions.pressText(actions.t('threads:composer.send'));
  }),
  extendScenario({ ...THREAD, login: 'guest' }, 'guest', writePost),
  extendScenario({ ...THREAD, login: 'new-drinker' }, 'guidelines', writePost),
  extendScenario(
    { ...THREAD, permissions: { notifications: 'undetermined' } },
    'permission',
    writePostOffline,
  ),
  extendScenario(
    { ...THREAD, permissions: { notifications: 'denied' } },
    'permission-denied',
    writePostOffline,
  ),
  extendScenario(THREAD, 'too-long', ({ fillField, t }) =>
    fillField(
      t('threads:composer.placeholder'),
      'A very good coffee. '.repeat(101),
    ),
  ),
  buildPauseScenario('threads-paused', 'rateLimit', 10 * millisecondsInMinute),
  buildPauseScenario(
    'threads-paused-curator',
    'curator',
    5 * millisecondsInDay,
  ),
  OWN_MENU,
  EDIT,
  extendScenario(EDIT, 'discard', async ({ fillField, pressText, t }) => {
    await fillField(t('threads:composer.placeholder'), 'Coming on Sunday.');
    await pressText(t('threads:post.reply'));
  }),
  extendScenario(OWN_MENU, 'delete', ({ pressText, t }) =>
    pressText(t('common:delete')),
  ),
];

const SAFETY_SCENARIOS: Scenario[] = [
  MENU,
  REPORT,
  extendScenario(REPORT, 'saving', async actions => {
    await stallStorage(actions);
    await actions.pressText(actions.t('threads:safety.send'));
  }),
  extendScenario(REPORT, 'saved', async ({ setConnection, pressText, t }) => {
    await setConnection('offline');
    await pressText(t('threads:safety.send'));
  }),
  extendScenario(MENU, 'block', ({ pressText, t }) =>
    pressText(t('threads:safety.block')),
  ),
  {
    ...THREAD,
    name: 'threads-report-recipe',
    path: 'recipe/slow-sunday-press',
    async steps(actions) {
      await openLastMenu(actions);
      await actions.pressText(actions.t('threads:safety.menu'));
    },
  },
];

export const scenarios: Scenario[] = [
  ...READING_SCENARIOS,
  ...WRITING_SCENARIOS,
  ...SAFETY_SCENARIOS,
];
