import { buildFunctionsEnvironment } from '../../dev/emulators/buildFunctionsEnvironment';
import {
  buildAdminEnvironment,
  TEST_SUITE,
} from '../../dev/emulators/emulatorSuites';
import { startFirestoreProxy } from './firestoreProxy/startFirestoreProxy';
import { runFileTeardowns, runTeardowns } from './teardown';

// The Firestore SDK parses the same protocol definitions for each client, which takes about 50 ms.
jest.mock('@grpc/proto-loader', () => {
  const { memoize } = jest.requireActual('es-toolkit');
  const protoLoader = jest.requireActual('@grpc/proto-loader');
  const getLoader = memoize((json: object) =>
    memoize((options: object) => protoLoader.fromJSON(json, options)),
  );
  return {
    ...protoLoader,
    fromJSON: (json: object, options: object) => getLoader(json)(options),
  };
});

// The Firestore SDKs read a stack trace for each request, and Jest's formatter would parse their
// source maps. The transformers retain line numbers, so traces need no source map.
Error.prepareStackTrace = (error, frames) =>
  [error, ...frames].join('\n    at ');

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

afterAll(runFileTeardowns);

afterAll(() => firestoreProxy.stop());

// A killed app's pending timeouts, such as Firebase Auth's 30 s, must not keep the worker running.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...args) => startTimer(...args).unref();
