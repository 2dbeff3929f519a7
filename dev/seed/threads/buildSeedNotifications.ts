import { millisecondsInHour } from 'date-fns/constants';
import {
  buildNotification,
  listPostNotificationRequests,
} from '../../../domain/notifications/buildNotification';
import type {
  NotificationContent,
  UserNotification,
} from '../../../domain/notifications/types';
import type { ThreadPost } from '../../../domain/threads/types';
import { getSeedVenue } from '../venues/seedVenueList';

const MAX_UNREAD_AGE_MS = 12 * millisecondsInHour;

function getVenueContext(venueId: string) {
  return { venueId, venueName: getSeedVenue(venueId).name };
}

const DRINKER_NOTIFICATIONS: [
  ageHours: number,
  content: NotificationContent,
][] = [
  [
    8,
    {
      kind: 'wantAlert',
      ...getVenueContext('lantern-room'),
      beanId: 'guji-hambela',
      beanName: 'Guji Hambela',
    },
  ],
  [
    130,
    {
      kind: 'editDecision',
      ...getVenueContext('little-owl'),
      isAccepted: true,
      reason: null,
    },
  ],
  [
    260,
    {
      kind: 'editDecision',
      ...getVenueContext('slow-tram'),
      isAccepted: false,
      reason: 'We called them: it is only closed for a short holiday.',
    },
  ],
  [
    500,
    {
      kind: 'venueDecision',
      ...getVenueContext('vinice'),
      isAccepted: true,
      reason: null,
    },
  ],
];

export function buildSeedNotifications(
  posts: ThreadPost[],
  now: number,
): UserNotification[] {
  const postNotifications = posts
    .filter(post => post.status === 'visible' && !post.isDeleted)
    .flatMap(post =>
      listPostNotificationRequests(
        post,
        posts.find(({ id }) => id === post.parentId),
        getSeedVenue(post.venueId),
      ).map(request => buildNotification(request, post.createdAt)),
    );
  const otherNotifications = DRINKER_NOTIFICATIONS.map(([ageHours, content]) =>
    buildNotification(
      { userId: 'regular-drinker', eventKey: content.venueId, content },
      now - ageHours * millisecondsInHour,
    ),
  );
  return [...postNotifications, ...otherNotifications].map(notification => ({
    ...notification,
    isRead: now - notification.createdAt > MAX_UNREAD_AGE_MS,
  }));
}
