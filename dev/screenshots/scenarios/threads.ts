import type { Scenario, ScenarioActions } from '../scenario';

const THREAD_PATH = 'venue/lantern-room/thread';
const AS_DRINKER = { path: THREAD_PATH, login: 'regular-drinker' } as const;
const SINGLE_POST = { ...AS_DRINKER, path: 'venue/vltava-roastworks/thread' };
const WAITING = { path: 'business/waiting', login: 'venue-owner' } as const;
const REPORTS = { path: 'curator/reports', login: 'curator' } as const;

async function writePost({
  fillField,
  pressText,
  t,
}: ScenarioActions): Promise<void> {
  await fillField(
    t('threads:composer.placeholder'),
    'Coming on Saturday for the cupping.',
  );
  await pressText(t('threads:composer.send'));
}

/** Offline, so the scenario leaves the seeded thread unchanged. */
async function writePostOffline(actions: ScenarioActions): Promise<void> {
  await actions.setConnection('offline');
  await writePost(actions);
}

export const scenarios: Scenario[] = [
  { name: 'threads-thread', ...AS_DRINKER },
  { name: 'threads-long', ...AS_DRINKER, height: 2400 },
  {
    name: 'threads-older-page',
    path: THREAD_PATH,
    steps: ({ scrollToText, t }) => scrollToText(t('threads:showEarlier')),
  },
  { name: 'threads-offline', ...AS_DRINKER, steps: writePostOffline },
  {
    name: 'threads-answered',
    path: THREAD_PATH,
    steps: ({ pressText, t }) => pressText(t('threads:answeredFilter')),
  },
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
  {
    name: 'threads-hidden-own',
    ...AS_DRINKER,
    path: 'venue/paper-crane/thread',
  },
  { name: 'threads-owner-post', path: 'venue/north-slope/thread' },
  { name: 'threads-empty', path: 'venue/vinice/thread' },
  { name: 'threads-loading', path: THREAD_PATH, connection: 'stalled' },
  { name: 'threads-error', path: THREAD_PATH, connection: 'offline' },
  {
    name: 'threads-guidelines',
    path: THREAD_PATH,
    login: 'new-drinker',
    steps: writePost,
  },
  {
    name: 'threads-permission',
    ...AS_DRINKER,
    permissions: { notifications: 'undetermined' },
    steps: writePostOffline,
  },
  {
    name: 'threads-too-long',
    ...AS_DRINKER,
    steps: ({ fillField, t }) =>
      fillField(
        t('threads:composer.placeholder'),
        'A very good coffee. '.repeat(101),
      ),
  },
  {
    name: 'threads-menu',
    ...SINGLE_POST,
    steps: ({ pressText, t }) => pressText(t('common:moreActions')),
  },
  {
    name: 'threads-report-reason',
    ...SINGLE_POST,
    async steps({ pressText, t }) {
      await pressText(t('common:moreActions'));
      await pressText(t('threads:safety.reportPost'));
      await pressText(t('threads:reasons.spam'));
    },
  },
  {
    name: 'threads-venue-preview',
    path: 'venue/lantern-room',
    steps: ({ scrollToText, t }) => scrollToText(t('threads:join')),
  },
  { name: 'threads-waiting', ...WAITING },
  {
    name: 'threads-waiting-reply',
    ...WAITING,
    steps: ({ pressText, t }) => pressText(t('threads:post.reply')),
  },
  { name: 'threads-waiting-empty', ...WAITING, login: 'new-drinker' },
  { name: 'threads-waiting-guest', ...WAITING, login: 'guest' },
  { name: 'threads-reports', ...REPORTS },
  {
    name: 'threads-reports-hidden',
    ...REPORTS,
    steps: ({ pressText, t }) => pressText(t('threads:queue.hidden.tab')),
  },
  { name: 'threads-blocked', path: 'settings/blocked', login: 'curator' },
  {
    name: 'threads-blocked-empty',
    path: 'settings/blocked',
    login: 'new-drinker',
  },
  {
    name: 'threads-block-confirm',
    ...SINGLE_POST,
    async steps({ pressText, t }) {
      await pressText(t('common:moreActions'));
      await pressText(t('threads:safety.block'));
    },
  },
  { name: 'threads-blocked-guest', path: 'settings/blocked' },
  {
    name: 'threads-waiting-denied',
    ...WAITING,
    permissions: { notifications: 'denied' },
  },
];
