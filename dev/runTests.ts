/** Runs Jest, with this script's arguments, against the test emulators, and then checks the indexes. */
import { execFileSync } from 'node:child_process';
import { partition } from 'es-toolkit';
import {
  runWithTestEmulators,
  type CommandLine,
} from './emulators/runWithTestEmulators';
import { JEST_COMMAND } from './jestCommand';
import { runCommand } from './processes/runCommand';

/** This file needs a database that no other test has written to. */
const FIRST_TEST_FILE = 'emptyDatabase.test.ts';

runCommand(async () => {
  const jestArguments = process.argv.slice(2);
  const testPaths: string[] = JSON.parse(
    execFileSync('jest', [...jestArguments, '--listTests', '--json'], {
      encoding: 'utf8',
    }),
  );
  if (testPaths.length === 0) {
    throw new Error(`No test file matches: ${jestArguments.join(' ')}`);
  }

  const [firstPaths, otherPaths] = partition(testPaths, testPath =>
    testPath.endsWith(FIRST_TEST_FILE),
  );
  const commandLines: CommandLine[] = [];
  if (firstPaths.length > 0) {
    commandLines.push([...JEST_COMMAND, FIRST_TEST_FILE]);
  }
  if (otherPaths.length > 0) {
    commandLines.push([
      ...JEST_COMMAND,
      ...jestArguments,
      '--testPathIgnorePatterns',
      FIRST_TEST_FILE,
    ]);
  }
  commandLines.push(['tsx', 'dev/indexes/checkIndexes.ts']);
  await runWithTestEmulators(commandLines);
});
