import { millisecondsInHour } from 'date-fns/constants';
import { formatMediaUrl } from '../../../domain/media/media';
import type {
  CaseEvidence,
  ModerationCase,
} from '../../../domain/threads/reportTypes';
import { COMMUNITY_MEMBERS } from '../../seed/communityMembers';
import type { SeedContext } from '../../seed/seedContext';
import { seedVenues } from '../../seed/seedVenues';
import type { Scenario } from '../scenario';
import {
  buildCallScenarios,
  buildStateScenarios,
  extendScenario,
} from '../stateScenarios';

const WAITING: Scenario = {
  name: 'threads-waiting',
  path: 'business/waiting',
  login: 'venue-owner',
};
const REPORTS: Scenario = {
  name: 'threads-reports',
  path: 'curator/reports',
  login: 'curator',
};
const BLOCKED: Scenario = {
  name: 'threads-blocked',
  path: 'settings/blocked',
  login: 'curator',
};

const RECIPE_AND_REVIEW: CaseEvidence[] = [
  {
    contentKind: 'recipe',
    title: 'The only V60 recipe you will ever need, guaranteed',
    body: 'Works only with beans from my shop.\n1. Order at bargain-beans.example\n2. Pour 250 g of water',
    photoUrl: null,
  },
  {
    contentKind: 'review',
    venueId: 'lantern-room',
    venueName: 'Lantern Room',
    body: 'Skip this place and order from me instead.',
    photoUrl: formatMediaUrl('00000000-0000-4000-8000-000000000000'),
  },
];

function seedRecipeAndReviewCases({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  return writeDocuments<ModerationCase>(
    'moderationCases',
    RECIPE_AND_REVIEW.map(evidence => ({
      ...evidence,
      id: `${evidence.contentKind}_spam`,
      contentId: 'spam',
      status: 'open',
      authorId: 'sam',
      authorName: COMMUNITY_MEMBERS.sam,
      reasonCounts: { spam: 2 },
      isAuthorReported: false,
      isAuthorPaused: false,
      reportedAt: now - 3 * millisecondsInHour,
      decidedAt: null,
    })),
  );
}

const WAITING_REPLY = extendScenario(WAITING, 'reply', ({ pressText, t }) =>
  pressText(t('threads:post.reply')),
);
const HIDDEN_REPORTS = extendScenario(REPORTS, 'hidden', ({ pressText, t }) =>
  pressText(t('threads:queue.hidden.tab')),
);

export const scenarios: Scenario[] = [
  WAITING,
  ...buildStateScenarios(WAITING, [
    'loading',
    'error',
    'offline',
    'guest',
    'no-access',
  ]),
  { ...WAITING, name: 'threads-waiting-empty', seedSteps: [seedVenues] },
  {
    ...WAITING,
    name: 'threads-waiting-denied',
    permissions: { notifications: 'denied' },
  },
  WAITING_REPLY,
  extendScenario(WAITING_REPLY, 'saved', async actions => {
    const { setConnection, fillField, pressText, t } = actions;
    await setConnection('offline');
    await fillField(t('threads:composer.replyPlaceholder'), 'Yes, come along!');
    await pressText(t('threads:composer.send'));
  }),
  ...buildCallScenarios(WAITING, 'setPostWaiting', ({ pressText, t }) =>
    pressText(t('threads:waiting.dismiss')),
  ),

  REPORTS,
  ...buildStateScenarios(REPORTS, [
    'loading',
    'error',
    'offline',
    'guest',
    'no-access',
  ]),
  { ...REPORTS, name: 'threads-reports-empty', seedSteps: [] },
  {
    ...REPORTS,
    name: 'threads-reports-kinds',
    seedSteps: [seedRecipeAndReviewCases],
    height: 1150,
  },
  HIDDEN_REPORTS,
  { ...HIDDEN_REPORTS, name: 'threads-reports-hidden-empty', seedSteps: [] },
  extendScenario(REPORTS, 'dismiss', ({ pressText, t }) =>
    pressText(t('threads:queue.actions.dismiss')),
  ),
  ...buildCallScenarios(REPORTS, 'moderateContent', ({ pressText, t }) =>
    pressText(t('threads:queue.actions.hide')),
  ),

  BLOCKED,
  ...buildStateScenarios(BLOCKED, ['loading', 'error', 'offline', 'guest']),
  { ...BLOCKED, name: 'threads-blocked-empty', login: 'new-drinker' },
  extendScenario(BLOCKED, 'undo', async ({ setConnection, pressText, t }) => {
    await setConnection('offline');
    await pressText(t('threads:blocks.unblock'));
  }),
];
