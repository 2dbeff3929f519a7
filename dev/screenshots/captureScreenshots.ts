/** Usage: npm run screenshots -- [name…] [--language de] [--width 320] [--font-scale 2] [--theme dark] */
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import { number, object, string } from 'yup';
import { FALLBACK_LANGUAGE, LANGUAGES } from '../../domain/shared/languages';
import { LOOPBACK_HOST } from '../emulators/emulatorSuites';
import { findExecutable } from '../processes/findExecutable';
import { runCommand } from '../processes/runCommand';
import { captureScenario, OUTPUT_DIRECTORY } from './captureScenario';
import { loadScenarios } from './loadScenarios';
import { startCachingProxy } from './startCachingProxy';

const THEMES = ['light', 'dark'] as const;
const DEFAULT_WIDTH = 390;
const ACTION_TIMEOUT_MS = 12_000;
const MAX_ERROR_LENGTH = 700;

const optionsSchema = object({
  language: string().oneOf(LANGUAGES),
  width: number().integer().min(240).max(1400),
  fontScale: number().label('font-scale').min(0.8).max(3.6),
  theme: string().oneOf(THEMES),
});

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      width: { type: 'string' },
      'font-scale': { type: 'string' },
      theme: { type: 'string' },
    },
  });
  const { language, width, fontScale, theme } = optionsSchema.validateSync({
    ...values,
    fontScale: values['font-scale'],
  });
  return {
    nameFilters: positionals,
    language: language ?? FALLBACK_LANGUAGE,
    width: width ?? DEFAULT_WIDTH,
    fontScale: fontScale ?? 1,
    themes: theme ? [theme] : [...THEMES],
    fileNameSuffix: [language, width, fontScale && `${fontScale}x`]
      .map(value => (value ? `-${value}` : ''))
      .join(''),
  };
}

function launchBrowser() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium');
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chrome executable.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  });
}

/** Drops the bundle positions from a stack trace, which keeps its function names. */
function shortenError(error: string): string {
  return error
    .replace(/\(?http\S+\.bundle\S+/g, '')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_ERROR_LENGTH);
}

runCommand(async () => {
  const { nameFilters, ...options } = parseCommandLine();
  const scenarios = loadScenarios(nameFilters);
  if (scenarios.length === 0) {
    throw new Error(`No scenario name contains: ${nameFilters.join(', ')}`);
  }
  const origin = await startCachingProxy();
  const browser = await launchBrowser();
  try {
    // One page serves all scenarios, so that the browser compiles the bundle once.
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      reducedMotion: 'reduce',
      locale: 'en-GB',
      timezoneId: 'Europe/Prague',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Leaves the hot-reload sockets unconnected.
    await page.routeWebSocket(/./, () => undefined);

    let failureCount = 0;
    for (const scenario of scenarios) {
      const errors = await captureScenario(page, scenario, {
        ...options,
        origin,
      });
      console.log(
        `${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scenario.name}`,
      );
      errors.forEach(error => console.log(`  ${shortenError(error)}`));
      const layoutProblems = await page.evaluate(
        () => window.preview?.findLayoutProblems() ?? [],
      );
      layoutProblems.forEach(problem => console.log(`  ${problem}`));
      failureCount += Math.sign(errors.length);
    }
    console.log(
      `Saved ${scenarios.length * options.themes.length} images in ${OUTPUT_DIRECTORY}/`,
    );
    if (failureCount > 0) {
      throw new Error(
        `${failureCount} of ${scenarios.length} scenarios failed`,
      );
    }
  } finally {
    await browser.close();
  }
});
