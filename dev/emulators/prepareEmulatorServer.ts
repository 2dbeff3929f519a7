import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mapValues, omit } from 'es-toolkit';
import { findExecutable } from '../processes/findExecutable';
import { requireFreePorts } from '../processes/requireFreePorts';
import { runProcess } from '../processes/runProcess';
import type { Server } from '../processes/runWithServers';
import { buildFunctionsEnvironment } from './buildFunctionsEnvironment';
import {
  EMULATOR_PROJECT_ID,
  TEST_SUITE,
  type EmulatorSuite,
} from './emulatorSuites';

/** The CLI's default of 10 s is too short on a busy machine. */
const FUNCTIONS_DISCOVERY_TIMEOUT_S = 90;

/** Without this file, the emulator asks Secret Manager for the functions' secrets. */
const LOCAL_SECRETS_PATH = 'functions/.secret.local';

/** A trigger that throws kills the one functions process, which also fails the next call. */
const PRELOADED_MODULES = [
  './deferFunctionRequests',
  './retryAbortedTransactions',
];

function requirePrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new Error(
      'The Firebase CLI is not on PATH. Install it with `npm install --global firebase-tools`.',
    );
  }
  // macOS has a `java` executable even when no JDK is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH. Install a JDK, which the Firestore emulator needs.',
    );
  }
}

function getSuitePorts({ emulators, inspectorPort, smtpPort }: EmulatorSuite) {
  return {
    ...mapValues(
      omit(emulators, ['ui', 'singleProjectMode']),
      ({ port }) => port,
    ),
    'firestore websocket': emulators.firestore.websocketPort,
    inspector: inspectorPort,
    smtp: smtpPort,
  };
}

/** Checks the prerequisites and ports, builds the functions, and returns the server of `suite`. */
export async function prepareEmulatorServer(
  suite: EmulatorSuite,
): Promise<Server> {
  requirePrerequisites();
  await requireFreePorts(getSuitePorts(suite));
  console.log('Building the functions…');
  await runProcess('npm', [
    'run',
    '--silent',
    'build',
    '--workspace',
    'functions',
  ]);
  if (!existsSync(LOCAL_SECRETS_PATH)) {
    writeFileSync(LOCAL_SECRETS_PATH, 'SMTP_PASSWORD=unused\n');
  }

  // The CLI keeps one hub locator file per project id in the temporary directory.
  const suiteName = suite === TEST_SUITE ? 'test' : 'dev';
  const temporaryDirectory = path.join(
    tmpdir(),
    `peaberry-${suiteName}-emulators`,
  );
  mkdirSync(temporaryDirectory, { recursive: true });
  const logFile = `${suiteName}-emulators-debug.log`;
  console.log(`Starting the emulators, which log to ${logFile}…`);

  return {
    name: 'The Firebase CLI',
    command: `firebase emulators:start --only auth,firestore,functions --project ${EMULATOR_PROJECT_ID} --config ${suite.configFile} --inspect-functions ${suite.inspectorPort}`,
    env: {
      ...buildFunctionsEnvironment(suite),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_S),
      // In a run of minutes, the JVM's optimizing compiler costs more CPU time than it saves.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1',
      NODE_OPTIONS: PRELOADED_MODULES.map(
        name => `--require "${require.resolve(name)}"`,
      ).join(' '),
      TMPDIR: temporaryDirectory,
    },
    readyText: 'All emulators ready',
    logFile,
  };
}
