/** Builds the scenarios of the states that many screens have in common. */
import type { Scenario } from './scenario';
import {
  chainSteps,
  changeConnection,
  failRefresh,
  failStorage,
  pressControls,
  stallStorage,
  type ScenarioStep,
  type TextKey,
} from './scenarioSteps';

/** Each state overrides these fields of a screen's scenario. */
const STATE_OVERRIDES = {
  loading: { connection: 'stalled' },
  error: { connection: 'failing' },
  offline: { steps: changeConnection('offline') },
  'refresh-error': { steps: failRefresh },
  guest: { login: 'guest' },
  'no-access': { login: 'new-drinker' },
} satisfies Record<string, Partial<Scenario>>;

interface FormScenario extends Scenario {
  /** Opens the form and changes it, so that it is valid. */
  steps: ScenarioStep;
  /** The text keys of the form's buttons. */
  submitKey: TextKey;
  leaveKey: TextKey;
}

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

/** Returns the loading, error, offline and failed refresh states of a screen that reads from the server. */
export function buildReadScenarios(
  screen: Omit<Scenario, 'steps'>,
): Scenario[] {
  return buildStateScenarios(screen, [
    'loading',
    'error',
    'offline',
    'refresh-error',
  ]);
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
  return extendScenario(changedForm, 'discard', pressControls('common:close'));
}

/** Returns the busy, failed and confirmed states of `pressButton`, which calls `callableName`. */
export function buildCallScenarios(
  scenario: Scenario,
  callableName: string,
  pressButton: ScenarioStep,
): Scenario[] {
  const stubSuccess: ScenarioStep = ({ stubCallable }) =>
    stubCallable(callableName, { result: null });
  return [
    extendScenario(
      scenario,
      'saving',
      chainSteps(changeConnection('stalled'), pressButton),
    ),
    extendScenario(
      scenario,
      'failed',
      chainSteps(changeConnection('offline'), pressButton),
    ),
    extendScenario(scenario, 'saved', chainSteps(stubSuccess, pressButton)),
  ];
}

/**
 * Returns the busy, confirmed, failed and discarded states of a form that saves through the write
 * queue. `-saved` runs offline, so that the shared database stays unchanged.
 */
export function buildQueuedFormScenarios({
  submitKey,
  leaveKey,
  ...form
}: FormScenario): Scenario[] {
  const submitForm = pressControls(submitKey);
  return [
    extendScenario(form, 'saving', chainSteps(stallStorage, submitForm)),
    extendScenario(
      form,
      'saved',
      chainSteps(changeConnection('offline'), submitForm),
    ),
    extendScenario(form, 'save-error', chainSteps(failStorage, submitForm)),
    extendScenario(form, 'discard', pressControls(leaveKey)),
  ];
}
