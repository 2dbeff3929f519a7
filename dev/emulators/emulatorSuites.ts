import developmentConfig from '../../firebase.json';
import testConfig from '../../firebase.test.json';

export const EMULATOR_PROJECT_ID = 'demo-peaberry';
export const DEFAULT_DATABASE_ID = '(default)';
export const LOOPBACK_HOST = '127.0.0.1';

export interface EmulatorSuite {
  configFile: string;
  emulators: typeof developmentConfig.emulators;
  /** `--inspect-functions` runs all functions in one process instead of one process each. */
  inspectorPort: number;
  smtpPort: number;
}

export const DEVELOPMENT_SUITE: EmulatorSuite = {
  configFile: 'firebase.json',
  emulators: developmentConfig.emulators,
  inspectorPort: 9230,
  smtpPort: 2525,
};

/** Has its own ports, so tests run beside `npm run dev` and never see the seed. */
export const TEST_SUITE: EmulatorSuite = {
  configFile: 'firebase.test.json',
  emulators: testConfig.emulators,
  inspectorPort: 19230,
  smtpPort: 12525,
};

/** Returns the environment variables that point the Admin SDK at `suite`. */
export function buildAdminEnvironment({
  emulators,
}: EmulatorSuite): Record<string, string> {
  return {
    GCLOUD_PROJECT: EMULATOR_PROJECT_ID,
    FIREBASE_CONFIG: JSON.stringify({ projectId: EMULATOR_PROJECT_ID }),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.firestore.port}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
