import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { NotificationContent } from '../../../domain/notifications/types';
import { findDocument } from '../../../functions/src/shared/documents';
import {
  showMissedNotifications,
  showNotificationOnce,
} from '../../../src/store/notifications/showNotifications';
import { storeDocument } from '../../support/database';
import { pressButton } from '../../support/interactions';
import { launchApp } from '../../support/launchApp';
import { prepareServices } from '../../support/prepareServices';
import {
  buildTestNotification,
  WANT_ALERT_CONTENT,
} from '../../support/threadBuilders';
import { createPost, createPoster } from '../../support/threadFactories';
import { sendPost } from '../../support/threadInteractions';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';
import { waitUntil } from '../../support/waitUntil';

const VENUE = { venueId: 'venue', venueName: 'Corner Café' };

describe('the tray', () => {
  it.each<[string, NotificationContent, string]>([
    ['Guji is on bar', WANT_ALERT_CONTENT, 'venue/venue'],
    [
      'Corner Café is on the map',
      { kind: 'venueDecision', ...VENUE, isAccepted: true, reason: null },
      'venue/venue',
    ],
    [
      'Corner Café was not listed',
      { kind: 'venueDecision', ...VENUE, isAccepted: false, reason: 'Closed' },
      'suggestions',
    ],
    [
      '{{venueName}} posted at Corner Café',
      {
        kind: 'threadPost',
        ...VENUE,
        postId: 'post',
        authorId: 'author',
        authorName: '{{venueName}}',
        isOwner: false,
        excerpt: 'Hi',
      },
      'venue/venue/thread?postId=post',
    ],
  ])('shows "%s" with its link', async (title, content, path) => {
    const { device, services } = await prepareServices({});

    await showNotificationOnce(
      services,
      buildTestNotification('user', content),
      'en',
    );

    expect(device.localNotifications.shown).toMatchObject([
      { title, link: `peaberry://${path}` },
    ]);
  });

  it('shows a notification once when background checks and a push message overlap', async () => {
    const user = await createUser();
    const notification = await storeDocument(
      'notifications',
      buildTestNotification(user.id),
    );
    const { device, services } = await prepareServices({ user });

    await Promise.all([
      showMissedNotifications(services),
      showMissedNotifications(services),
    ]);
    await showNotificationOnce(services, notification, 'en');

    expect(device.localNotifications.shown).toMatchObject([
      { id: notification.id },
    ]);
  });

  it('shows a push message that reaches the running app', async () => {
    const user = await createUser();
    const { device } = await launchApp({ user, path: 'settings/blocked' });
    await waitFor(() => expect(device.push.isRegistered).toBe(true));

    device.push.emitMessage(buildTestNotification(user.id));

    await waitFor(() =>
      expect(device.localNotifications.shown).toMatchObject([
        { channel: { id: 'wantAlerts' } },
      ]),
    );
  });
});

it('opens a collapsed reply from a notification that the background task showed', async () => {
  const [venue, user, replier] = await Promise.all([
    createVenue(),
    createUser(),
    createUser(),
  ]);
  const post = await createPost(venue, user);
  await createPost(venue, replier, {
    parentId: post.id,
    body: 'Oat, I think.',
  });
  const { device, services } = await prepareServices({ user });
  await showMissedNotifications(services);

  device.localNotifications.shown.forEach(device.localNotifications.emitPress);
  await launchApp({ user, device });

  expect(await screen.findByText('Oat, I think.')).toBeOnTheScreen();
});

it('marks a notification read when its list is opened', async () => {
  const user = await createUser();
  const { id } = await storeDocument(
    'notifications',
    buildTestNotification(user.id),
  );

  await launchApp({ user, path: 'notifications' });

  expect(await screen.findByText('Guji is on bar')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await findDocument(`notifications/${id}`)).toMatchObject({
      isRead: true,
    }),
  );
});

it('asks for the permission after the first post and explains a denial', async () => {
  const device = createFakeServices();
  device.permissions.statuses.notifications = 'undetermined';
  device.permissions.promptResult = 'denied';
  await launchApp({
    user: await createPoster(),
    device,
    path: `venue/${(await createVenue()).id}/thread`,
  });

  await sendPost('Which milk?');
  await pressButton('Turn on');

  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});
