import { mapValues } from 'es-toolkit';
import { COMMUNITY_MEMBERS } from './communityMembers';
import { TEST_LOGINS } from './testLogins';

export const DISPLAY_NAMES = {
  ...COMMUNITY_MEMBERS,
  ...mapValues(TEST_LOGINS, login => login.displayName),
};

export type SeedUserId = keyof typeof DISPLAY_NAMES;
