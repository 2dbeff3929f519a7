import { object, type InferType } from 'yup';
import { idSchema } from '../shared/fieldSchemas';
import { LINK_PREFIX } from '../shared/links';

const FRIEND_LINK_PREFIX = `${LINK_PREFIX}friend/`;
const FRIEND_LINK_PATTERN = new RegExp(
  `^${FRIEND_LINK_PREFIX}([\\w-]{1,128})/([0-9a-f]{32})$`,
);

/** User ids are public, so the random `token` is what proves that the QR code was seen. */
export const friendQrSchema = object({ userId: idSchema, token: idSchema });
export type FriendQr = InferType<typeof friendQrSchema>;

export function formatFriendLink({ userId, token }: FriendQr): string {
  return `${FRIEND_LINK_PREFIX}${userId}/${token}`;
}

/** Returns undefined when `payload` is not a friend link. */
export function parseFriendLink(payload: string): FriendQr | undefined {
  const [, userId, token] = FRIEND_LINK_PATTERN.exec(payload.trim()) ?? [];
  return userId && token ? { userId, token } : undefined;
}
