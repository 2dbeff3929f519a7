/** Builds the scenarios of the states that many screens have in common. */
import type { Scenario, ScenarioActions } from './scenario';
import type { ScenarioStep } from './scenarioSteps';

/** Each state overrides these fields of a screen's scenario. */
const STATE_OVERRIDES = {
  loading: { connection: 'stalled' },
  error: { connection: 'failing' },
  offline: { steps: ({ setConnection }) => setConnection('offline') },
  guest: { login: 'guest' },
  'no-access': { login: 'new-drinker' },
} satisfies Record<string, Partial<Scenario>>;

type ScreenState = keyof typeof STATE_OVERRIDES;

/** Returns `<name>-<state>` for each of `states`, of a screen that `screen.path` opens. */
export function buildStateScenarios(
  screen: Scenario,
  states: ScreenState[],
): Scenario[] {
  return states.map(state => ({
    ...screen,
    ...STATE_OVERRIDES[state],
    name: `${screen.name}-${state}`,
  }));
}

/** Returns `<name>-<suffix>`, which runs `nextSteps` after the steps of `scenario`. */
export function extendScenario(
  scenario: Scenario,
  suffix: string,
  nextSteps: ScenarioStep,
): Scenario {
  return {
    ...scenario,
    name: `${scenario.name}-${suffix}`,
    async steps(actions) {
      await scenario.steps?.(actions);
      await nextSteps(actions);
    },
  };
}

/** Closes the form that the steps of `changedForm` have changed. */
export function buildDiscardScenario(changedForm: Scenario): Scenario {
  return extendScenario(changedForm, 'discard', ({ pressText, t }) =>
    pressText(t('common:close')),
  );
}

/** Answers the next call of `callableName` in the browser, so the seeded database is unchanged. */
export async function stubNextCall(
  { page }: ScenarioActions,
  callableName: string,
  result: unknown = null,
): Promise<void> {
  await page.route(
    `**/${callableName}`,
    route =>
      route.fulfill({
        json: { result },
        headers: { 'access-control-allow-origin': '*' },
      }),
    { times: 1 },
  );
}

/** Returns the busy, failed and confirmed states of `pressButton`, which calls `callableName`. */
export function buildCallScenarios(
  scenario: Scenario,
  callableName: string,
  pressButton: ScenarioStep,
): Scenario[] {
  return [
    extendScenario(scenario, 'saving', async actions => {
      await actions.setConnection('stalled');
      await pressButton(actions);
    }),
    extendScenario(scenario, 'failed', async actions => {
      await actions.setConnection('offline');
      await pressButton(actions);
    }),
    extendScenario(scenario, 'saved', async actions => {
      await stubNextCall(actions, callableName);
      await pressButton(actions);
    }),
  ];
}
