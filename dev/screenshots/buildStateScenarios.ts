import type { FlatNamespace, ParseKeys } from 'i18next';
import type { Scenario, ScenarioActions } from './scenario';

/** `namespace:key`. */
type TextKey = ParseKeys<['common', ...FlatNamespace[]]>;

interface FormScenario extends Scenario {
  /** Opens the form and changes it, so that it is valid. */
  steps: (actions: ScenarioActions) => Promise<void>;
  /** The text keys of the form's buttons. */
  submitKey: TextKey;
  leaveKey: TextKey;
}

/** Returns the `-loading`, `-error` and `-offline` variants of a screen that reads from the server. */
export function buildReadScenarios(base: Omit<Scenario, 'steps'>): Scenario[] {
  return [
    { ...base, name: `${base.name}-loading`, connection: 'stalled' },
    { ...base, name: `${base.name}-error`, connection: 'failing' },
    {
      ...base,
      name: `${base.name}-offline`,
      steps: ({ setConnection }) => setConnection('offline'),
    },
  ];
}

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

/**
 * Returns the `-saving`, `-saved`, `-save-error` and `-discard` variants of a form that saves through
 * the write queue. `-saved` runs offline, so that the shared database stays unchanged.
 */
export function buildQueuedFormScenarios({
  name,
  steps: fillForm,
  submitKey,
  leaveKey,
  ...settings
}: FormScenario): Scenario[] {
  function buildVariant(
    suffix: string,
    buttonKey: TextKey,
    prepareDevice?: (actions: ScenarioActions) => Promise<void>,
  ): Scenario {
    return {
      ...settings,
      name: `${name}-${suffix}`,
      async steps(actions) {
        await fillForm(actions);
        await prepareDevice?.(actions);
        await actions.pressText(actions.t(buttonKey));
      },
    };
  }

  return [
    buildVariant('saving', submitKey, stallStorage),
    buildVariant('saved', submitKey, ({ setConnection }) =>
      setConnection('offline'),
    ),
    buildVariant('save-error', submitKey, failStorage),
    buildVariant('discard', leaveKey),
  ];
}
