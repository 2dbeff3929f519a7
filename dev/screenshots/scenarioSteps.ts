import type { FlatNamespace, ParseKeys } from 'i18next';
import type { Connection } from '../preview/previewSettings';
import type { ScenarioActions } from './scenario';

export type ScenarioStep = (actions: ScenarioActions) => Promise<void>;

/** `namespace:key`. */
export type TextKey = ParseKeys<['common', ...FlatNamespace[]]>;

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

/** A reconnection refreshes the screen's data. */
export const failRefresh = chainSteps(
  changeConnection('offline'),
  changeConnection('failing'),
);

/** A queued save is busy only until it is stored on the phone. */
export async function stallStorage({
  page,
  setConnection,
}: ScenarioActions): Promise<void> {
  await setConnection('stalled');
  await page.evaluate(() => {
    const { storage } = window.preview.services;
    storage.setItem = () => new Promise(() => {});
    storage.multiSet = () => new Promise(() => {});
  });
}

export function failStorage({ page }: ScenarioActions): Promise<void> {
  return page.evaluate(() => {
    const { storage, crashReporter } = window.preview.services;
    storage.shouldFailWrites = true;
    // The preview logs each report as a console error, which would fail the capture.
    crashReporter.reportError = () => {};
  });
}
