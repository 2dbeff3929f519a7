/** Fails when a query that the tests ran needs an undeclared index. The emulator itself enforces none. */
import indexConfig from '../../firestore.indexes.json';
import { EMULATOR_PROJECT_ID } from '../emulators/emulatorSuites';
import { runCommand } from '../processes/runCommand';
import { fetchIndexUsage } from './fetchIndexUsage';
import { findMissingIndexes } from './findMissingIndexes';

runCommand(async () => {
  const missingIndexes = findMissingIndexes(
    await fetchIndexUsage(EMULATOR_PROJECT_ID),
    indexConfig.indexes,
  );
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks these indexes:\n${JSON.stringify(missingIndexes, null, 2)}`,
    );
  }
  console.log('firestore.indexes.json covers every query that the tests ran.');
});
