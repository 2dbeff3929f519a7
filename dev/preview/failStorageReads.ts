import { getErrorReason } from '../../src/utils/errors';
import type { FakeStorage } from '../fakes/createFakeStorage';

/** Makes `storage` unreadable, and logs that expected failure as a warning instead of an error. */
export function failStorageReads(storage: FakeStorage): void {
  const logError = console.error;

  storage.shouldFailReads = true;
  console.error = (...values: unknown[]) => {
    const isExpected = values.some(
      value => getErrorReason(value) === 'storageRead',
    );
    (isExpected ? console.warn : logError)(...values);
  };
}
