import { FRIEND_CODE_LIFETIME_MS } from '../../../domain/friends/friendCode';
import type { Scenario } from '../scenario';
import {
  chainSteps,
  changeConnection,
  enterText,
  pressControls,
  type ScenarioStep,
} from '../scenarioSteps';
import { buildReadScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const people = { path: 'people', login } as const;
const scanner = { path: 'people/scan', login } as const;
const FRIEND_PATH = `friend/sam/${'0'.repeat(32)}`;
const link = { path: FRIEND_PATH, login } as const;

const stallConnection = changeConnection('stalled');
const submitFriend = pressControls('friends:code.submit');
const fillCodeForm = chainSteps(
  pressControls('friends:code.enter'),
  enterText('friends:code.field', 'Q27B ZYMN'),
);
const openFriendMenu: ScenarioStep = ({ pressText }) =>
  pressText('Inês Carvalho');
const pressRemove = pressControls('friends:remove.action');
const scanFriendQr: ScenarioStep = ({ emitCode }) =>
  emitCode(`peaberry://${FRIEND_PATH}`);

export const scenarios: Scenario[] = [
  { ...people, name: 'friends-people', height: 1300 },
  ...buildReadScenarios({ ...people, name: 'friends' }),
  { ...people, name: 'friends-empty', login: 'new-drinker' },
  { ...people, name: 'friends-guest', login: 'guest' },
  { ...people, name: 'friends-qr', steps: pressControls('friends:qr.enlarge') },
  { ...people, name: 'friends-menu', steps: openFriendMenu },
  {
    ...people,
    name: 'friends-remove',
    steps: chainSteps(openFriendMenu, pressRemove),
  },
  {
    ...people,
    name: 'friends-remove-saving',
    steps: chainSteps(
      stallConnection,
      openFriendMenu,
      pressRemove,
      pressRemove,
    ),
  },
  {
    ...people,
    name: 'friends-code',
    callableReplies: {
      createFriendCode: {
        result: { code: 'Q27BZYMN', validForMs: FRIEND_CODE_LIFETIME_MS },
      },
    },
    steps: pressControls('friends:code.create'),
  },
  {
    ...people,
    name: 'friends-code-expired',
    callableReplies: {
      createFriendCode: { result: { code: 'Q27BZYMN', validForMs: 1 } },
    },
    steps: pressControls('friends:code.create'),
  },
  {
    ...people,
    name: 'friends-code-creating',
    steps: chainSteps(stallConnection, pressControls('friends:code.create')),
  },
  {
    ...people,
    name: 'friends-code-unknown',
    callableReplies: { redeemFriendCode: { reason: 'unknownFriendCode' } },
    steps: chainSteps(fillCodeForm, submitFriend),
  },
  {
    ...people,
    name: 'friends-code-saving',
    steps: chainSteps(fillCodeForm, stallConnection, submitFriend),
  },
  {
    ...people,
    name: 'friends-code-saved',
    callableReplies: {
      redeemFriendCode: {
        result: { status: 'added', displayName: 'Inês Carvalho' },
      },
    },
    steps: chainSteps(fillCodeForm, submitFriend),
  },
  {
    ...scanner,
    name: 'friends-scanner',
    steps: ({ emitCode }) => emitCode('https://example.com'),
  },
  {
    ...scanner,
    name: 'friends-scanner-saving',
    steps: chainSteps(stallConnection, scanFriendQr),
  },
  {
    ...scanner,
    name: 'friends-scanner-offline',
    steps: chainSteps(changeConnection('offline'), scanFriendQr),
  },
  {
    ...scanner,
    name: 'friends-scanner-denied',
    permissions: { camera: 'denied' },
  },
  { ...link, name: 'friends-link' },
  {
    ...link,
    name: 'friends-link-saving',
    steps: chainSteps(stallConnection, submitFriend),
  },
  {
    ...link,
    name: 'friends-link-refused',
    callableReplies: { scanFriendQr: { reason: 'friendUnavailable' } },
    steps: submitFriend,
  },
];
