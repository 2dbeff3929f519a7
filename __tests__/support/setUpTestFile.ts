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
