import type { User } from './types';

type InitialFields = Pick<
  User,
  'id' | 'displayName' | 'language' | 'timeZone' | 'createdAt'
>;

export function buildNewUser(initialFields: InitialFields): User {
  return {
    ...initialFields,
    gear: [],
    grinder: null,
    tasteProfileOn: true,
    notificationSettings: {
      threadReplies: true,
      venuePosts: true,
      wantAlerts: true,
      decisions: true,
    },
    guidelinesAcceptedAt: null,
    role: 'user',
    miles: 0,
    level: 1,
    badgeCodes: [],
    visitCount: 0,
    cityCount: 0,
    recipeCount: 0,
    streakDays: 0,
    longestStreakDays: 0,
    lastBrewDate: null,
    minAuthTimeS: 0,
  };
}
