import { randomUUID } from 'node:crypto';
import { buildNewUser } from '../../domain/auth/buildNewUser';
import type { User } from '../../domain/auth/types';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...buildNewUser({
      id: `user${randomUUID().replaceAll('-', '').slice(0, 20)}`,
      displayName: 'Alex Doe',
      language: 'en',
      timeZone: 'Europe/Paris',
      createdAt: Date.now(),
    }),
    ...overrides,
  };
}
