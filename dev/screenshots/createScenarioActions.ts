import type { Page } from 'playwright-core';
import type { ScenarioActions } from './scenario';

const IDLE_TIMEOUT_MS = 12_000;

export async function waitUntilPageIdle(page: Page): Promise<void> {
  if (
    !(await page.evaluate(
      timeoutMs => window.preview.waitUntilIdle(timeoutMs),
      IDLE_TIMEOUT_MS,
    ))
  ) {
    console.warn(
      `  The screen is still loading or changing after ${IDLE_TIMEOUT_MS} ms`,
    );
  }
}

export function createScenarioActions(
  page: Page,
  t: ScenarioActions['t'],
): ScenarioActions {
  const options = { exact: true };

  // The last match is the topmost one, because sheets and pushed screens are appended.
  function locateText(text: string | RegExp) {
    return page
      .getByLabel(text, options)
      .or(page.getByText(text, options))
      .filter({ visible: true })
      .last();
  }

  return {
    page,
    t,
    async pressText(text) {
      await locateText(text).click();
      await waitUntilPageIdle(page);
    },
    async fillField(label, value) {
      const labelled = page
        .getByLabel(label, options)
        .or(page.getByPlaceholder(label, options));
      await page
        .locator('input:visible, textarea:visible')
        .and(labelled)
        .last()
        .fill(value);
      await waitUntilPageIdle(page);
    },
    async scrollToText(text) {
      await locateText(text).evaluate(element =>
        element.scrollIntoView({ block: 'center' }),
      );
      await waitUntilPageIdle(page);
    },
    async emitCode(code) {
      await page.waitForFunction(() =>
        window.preview.services.ScannerView.isScanning(),
      );
      await page.evaluate(
        value => window.preview.services.ScannerView.emitCode(value),
        code,
      );
      await waitUntilPageIdle(page);
    },
    stubCallable: (name, reply) =>
      page.evaluate(replies => window.preview.addCallableReplies(replies), {
        [name]: reply,
      }),
    async setConnection(connection) {
      await page.evaluate(
        value => window.preview.setConnection(value),
        connection,
      );
      await waitUntilPageIdle(page);
    },
  };
}
