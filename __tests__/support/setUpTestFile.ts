import { buildFunctionsEnvironment } from '../../dev/emulators/buildFunctionsEnvironment';
import {
  buildAdminEnvironment,
  TEST_SUITE,
} from '../../dev/emulators/emulatorSuites';
import { runTeardowns } from './teardown';

Object.assign(
  process.env,
  buildFunctionsEnvironment(TEST_SUITE),
  buildAdminEnvironment(TEST_SUITE),
);

afterEach(runTeardowns);

// A killed app's pending timeouts, such as Firebase Auth's 30 s, must not keep the worker running.
const LONG_DELAY_MS = 1000;
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = startTimer(callback, delayMs, ...args);
  return delayMs >= LONG_DELAY_MS ? timer.unref() : timer;
};
