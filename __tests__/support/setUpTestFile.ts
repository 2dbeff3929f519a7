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
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();

// The emulators fail sporadically under load; see docs/development.md. The first failure is printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
