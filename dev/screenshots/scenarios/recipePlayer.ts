import type { Scenario, ScenarioActions } from '../scenario';

const path = 'recipe/sweet-five-pour-v60';
const UNTIMED_START_PATH = 'recipe/starter-everydayV60';
const SHORT_PHONE_HEIGHT = 667;

type Control = 'pause' | 'skip' | 'stop';

function openPlayer({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('recipes:detail.start'));
}

/** Returns steps that play to the second step and then press `controls`. */
function buildPlayerSteps(...controls: Control[]): Scenario['steps'] {
  return async actions => {
    await openPlayer(actions);
    for (const control of ['start', 'skip', ...controls] as const) {
      await actions.pressText(actions.t(`recipes:player.${control}`));
    }
  };
}

export const scenarios: Scenario[] = [
  { name: 'recipes-player', path, steps: buildPlayerSteps() },
  { name: 'recipes-player-paused', path, steps: buildPlayerSteps('pause') },
  { name: 'recipes-player-stop', path, steps: buildPlayerSteps('stop') },
  {
    name: 'recipes-player-finished',
    path,
    steps: buildPlayerSteps('skip', 'skip', 'skip', 'skip'),
  },
  {
    name: 'recipes-player-small',
    path,
    height: SHORT_PHONE_HEIGHT,
    steps: buildPlayerSteps(),
  },
  {
    name: 'recipes-player-small-large-text',
    path,
    height: SHORT_PHONE_HEIGHT,
    fontScale: 2,
    steps: buildPlayerSteps(),
  },
  {
    name: 'recipes-player-untimed',
    path: UNTIMED_START_PATH,
    permissions: { notifications: 'undetermined' },
    steps: openPlayer,
  },
  {
    name: 'recipes-player-notifications-denied',
    path,
    permissions: { notifications: 'denied' },
    steps: openPlayer,
  },
  { name: 'recipes-player-empty', path: 'brewing' },
];
