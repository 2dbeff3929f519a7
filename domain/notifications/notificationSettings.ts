import type { NotificationSettings } from '../auth/types';
import type { NotificationKind } from './types';

/** The toggle that governs each kind. It also names the kind's Android channel. */
export const SETTING_BY_KIND: Record<
  NotificationKind,
  keyof NotificationSettings
> = {
  threadReply: 'threadReplies',
  threadPost: 'venuePosts',
  wantAlert: 'wantAlerts',
  venueDecision: 'decisions',
  claimDecision: 'decisions',
  editDecision: 'decisions',
  ownershipRevoked: 'decisions',
};
