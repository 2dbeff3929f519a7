import { buildFunctionsEnvironment } from '../../dev/emulators/buildFunctionsEnvironment';
import {
  buildAdminEnvironment,
  TEST_SUITE,
} from '../../dev/emulators/emulatorSuites';
import { startFirestoreProxy } from './firestoreProxy/startFirestoreProxy';
import { runTeardowns } from './teardown';

Object.assign(
  process.env,
  buildFunctionsEnvironment(TEST_SUITE),
  buildAdminEnvironment(TEST_SUITE),
);

let firestoreProxy: Awaited<ReturnType<typeof startFirestoreProxy>>;

beforeAll(async () => {
  firestoreProxy = await startFirestoreProxy(
    TEST_SUITE.emulators.firestore.port,
  );
  process.env.FIRESTORE_PROXY_PORT = String(firestoreProxy.port);
});

afterEach(runTeardowns);

afterAll(() => firestoreProxy.stop());

// A killed app's pending timeouts, such as Firebase Auth's 30 s, must not keep the worker running.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();
