import path from 'node:path';
import type { Page } from 'playwright-core';
import type { Language } from '../../domain/shared/languages';
import { formatPhoneUrl } from '../preview/previewSettings';
import {
  createScenarioActions,
  waitUntilPageIdle,
} from './createScenarioActions';
import { createTranslator } from './createTranslator';
import type { Scenario } from './scenario';
import { seedScenarioDatabase } from './seedScenarioDatabase';

export const OUTPUT_DIRECTORY = 'screenshots';
const DEFAULT_HEIGHT = 844;
const PAGE_TIMEOUT_MS = 60_000;
const THEME_CHANGE_MS = 400;
const EXPECTED_ERROR_PATTERNS = [
  // On a failed connection, Firestore logs an error and the page blocks its connectivity probe.
  /Could not reach Cloud Firestore backend|cleardot\.gif/,
  // Chromium logs each refusal by Auth or a callable, which the app shows to the user.
  /the server responded with a status of 4\d\d/,
];

export interface CaptureOptions {
  origin: string;
  language: Language;
  width: number;
  fontScale: number;
  themes: ('light' | 'dark')[];
  /** Keeps images of other languages, widths and font scales apart from the default ones. */
  fileNameSuffix: string;
}

async function openScenario(
  page: Page,
  scenario: Scenario,
  options: CaptureOptions,
) {
  const {
    steps,
    seedSteps,
    height = DEFAULT_HEIGHT,
    language = options.language,
    fontScale = options.fontScale,
    ...settings
  } = scenario;
  const databaseId = seedSteps && (await seedScenarioDatabase(seedSteps));
  await page.setViewportSize({ width: options.width, height });
  await page.emulateMedia({ colorScheme: options.themes[0] });
  const phoneUrl = formatPhoneUrl({
    ...settings,
    language,
    fontScale,
    databaseId,
  });
  await page.goto(options.origin + phoneUrl, { timeout: PAGE_TIMEOUT_MS });
  await page.evaluate(() => window.whenPreviewStarted);
  await waitUntilPageIdle(page);
  await steps?.(createScenarioActions(page, await createTranslator(language)));
}

/** Saves one image per theme, and returns the console errors and the failure of a step. */
export async function captureScenario(
  page: Page,
  scenario: Scenario,
  options: CaptureOptions,
): Promise<string[]> {
  const errors = new Set<string>();
  page.on('pageerror', error => errors.add(error.stack ?? error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !EXPECTED_ERROR_PATTERNS.some(pattern => pattern.test(message.text()))
    ) {
      errors.add(message.text());
    }
  });

  // The image of a failed scenario shows where it stopped.
  await openScenario(page, scenario, options).catch(error =>
    errors.add(String(error)),
  );
  for (const [index, theme] of options.themes.entries()) {
    if (index > 0) {
      await page.emulateMedia({ colorScheme: theme });
      await page.waitForTimeout(THEME_CHANGE_MS);
    }
    const fileName = `${scenario.name}${options.fileNameSuffix}-${theme}.png`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      timeout: PAGE_TIMEOUT_MS,
    });
  }

  page.removeAllListeners('pageerror');
  page.removeAllListeners('console');
  return [...errors];
}
