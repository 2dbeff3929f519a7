import type { DialInAttempt } from '../../domain/dialIn/types';

export function buildDialInAttempt(
  userId: string,
  overrides: object = {},
): DialInAttempt {
  return {
    id: `attempt-${userId}`,
    userId,
    beanId: null,
    doseG: 18,
    yieldG: 36,
    timeS: 28,
    taste: 'balanced',
    grindSetting: '',
    suggestion: 'noChange',
    brewEntryId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}
