import type { ParseKeys } from 'i18next';
import type { Connection } from '../preview/previewSettings';
import type { ScenarioActions } from './scenario';

export type ScenarioStep = (actions: ScenarioActions) => Promise<void>;

export type TextKey = ParseKeys<
  ['common', 'app', 'auth', 'friends', 'settings']
>;

/** Returns the step that runs `steps` in order. */
export function chainSteps(...steps: ScenarioStep[]): ScenarioStep {
  return async actions => {
    for (const step of steps) {
      await step(actions);
    }
  };
}

/** Returns the step that presses the controls with the texts of `keys`, in order. */
export function pressControls(...keys: TextKey[]): ScenarioStep {
  return async ({ pressText, t }) => {
    for (const key of keys) {
      await pressText(t(key));
    }
  };
}

export function enterText(labelKey: TextKey, text: string): ScenarioStep {
  return ({ fillField, t }) => fillField(t(labelKey), text);
}

export function changeConnection(connection: Connection): ScenarioStep {
  return ({ setConnection }) => setConnection(connection);
}
