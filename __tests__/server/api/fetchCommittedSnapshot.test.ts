import type { Query } from 'firebase/firestore';
import { fetchCommittedSnapshot } from '../../../src/api/reads';

// The emulator cannot answer a read and then withhold a write's acknowledgement.
jest.mock('firebase/firestore', () => ({
  getDocsFromServer: async () => ({ metadata: { hasPendingWrites: true } }),
  waitForPendingWrites: () => new Promise(jest.fn()),
}));

afterEach(() => jest.useRealTimers());

it('times out when the connection is lost before a write is acknowledged', async () => {
  jest.useFakeTimers();

  const [result] = await Promise.allSettled([
    fetchCommittedSnapshot({} as Query),
    jest.runAllTimersAsync(),
  ]);

  expect(result).toMatchObject({
    status: 'rejected',
    reason: { reason: 'timeout' },
  });
});
