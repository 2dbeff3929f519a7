import { getLastArgument } from '../../support/mockNativeLibraries';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import NetInfo from '@react-native-community/netinfo';
import { captureException, init } from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createFakeCrashReporter } from '../../../dev/fakes/recordingFakes';
import { createNotifeeNotifications } from '../../../src/services/native/createNotifeeNotifications';
import { createSentryCrashReporter } from '../../../src/services/native/createSentryCrashReporter';
import { nativeNetwork } from '../../../src/services/native/nativeNetwork';
import { registerBackgroundTask } from '../../../src/services/native/registerBackgroundTask';

beforeEach(() => jest.clearAllMocks());

describe('local notifications', () => {
  const PRESS = { id: 'reply', link: 'peaberry://notifications' };
  const NOTIFICATION = {
    ...PRESS,
    channel: { id: 'threads', name: 'Gespräche' },
    title: 'Ana',
    body: 'I <3 <b>this</b>',
  };
  const PRESS_DETAIL = {
    notification: { id: PRESS.id, data: { link: PRESS.link } },
  };

  async function startNotifications(initialNotification = null) {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce(initialNotification);
    return createNotifeeNotifications(createFakeCrashReporter());
  }

  it('shows a notification in a channel with the translated name', async () => {
    await (await startNotifications()).show(NOTIFICATION);

    expect(getLastArgument(notifee.createChannel)).toMatchObject(
      NOTIFICATION.channel,
    );
    expect(getLastArgument(notifee.displayNotification)).toMatchObject({
      ...PRESS_DETAIL.notification,
      android: { channelId: 'threads' },
    });
  });

  it.each([
    ['android', 'I &lt;3 &lt;b&gt;this&lt;/b&gt;'],
    ['ios', NOTIFICATION.body],
  ])('keeps markup as text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await (await startNotifications()).show(NOTIFICATION);

    expect(getLastArgument(notifee.displayNotification).body).toBe(expected);
  });

  it.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, schedules with %s', async (setting, alarmType) => {
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting[setting] },
    });
    const timestamp = Date.now() + 600_000;

    await (await startNotifications()).schedule(NOTIFICATION, timestamp);

    expect(
      jest.mocked(notifee.createTriggerNotification).mock.lastCall[1],
    ).toMatchObject({
      timestamp,
      alarmManager: { type: AlarmType[alarmType] },
    });
  });

  it('shows a notification at once when its time has passed', async () => {
    await (await startNotifications()).schedule(NOTIFICATION, Date.now() - 1);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('rejects when the system refuses to schedule', async () => {
    jest
      .mocked(notifee.createTriggerNotification)
      .mockRejectedValueOnce(new Error('Not authorized'));
    const notifications = await startNotifications();

    const result = notifications.schedule(NOTIFICATION, Date.now() + 60000);

    await expect(result).rejects.toThrow('Not authorized');
  });

  it('reports a failure to read the launching notification', async () => {
    const crashReporter = createFakeCrashReporter();
    const error = new Error('The native module failed');
    jest.mocked(notifee.getInitialNotification).mockRejectedValueOnce(error);

    createNotifeeNotifications(crashReporter);

    await waitFor(() => expect(crashReporter.errors).toEqual([error]));
  });

  it('cancels each id', async () => {
    await (await startNotifications()).cancel(['step-1', 'step-2']);

    expect(jest.mocked(notifee.cancelNotification).mock.calls).toEqual([
      ['step-1'],
      ['step-2'],
    ]);
  });

  it.each([
    ['onForegroundEvent', 'PRESS', [[PRESS]]],
    ['onBackgroundEvent', 'PRESS', [[PRESS]]],
    ['onForegroundEvent', 'DISMISSED', []],
  ])(
    'handles %s with the type %s',
    async (subscription, eventType, expected) => {
      const listener = jest.fn();
      (await startNotifications()).onPress(listener);

      await getLastArgument(notifee[subscription])({
        type: EventType[eventType],
        detail: PRESS_DETAIL,
      });

      expect(listener.mock.calls).toEqual(expected);
    },
  );

  it('delivers the press that launched the app to a later listener', async () => {
    const listener = jest.fn();
    const notifications = await startNotifications(PRESS_DETAIL);

    notifications.onPress(listener);

    expect(listener.mock.calls).toEqual([[PRESS]]);
  });

  it('delivers a launch once when it also arrives as an event', async () => {
    const listener = jest.fn();
    (await startNotifications(PRESS_DETAIL)).onPress(listener);

    await getLastArgument(notifee.onBackgroundEvent)({
      type: EventType.PRESS,
      detail: PRESS_DETAIL,
    });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the background task', () => {
  it('runs the task when the system calls it', async () => {
    const runTask = jest.fn();
    registerBackgroundTask(runTask, createFakeCrashReporter());

    const result = await jest.mocked(defineTask).mock.lastCall[1]();

    expect(runTask).toHaveBeenCalledTimes(1);
    expect(result).toBe(BackgroundTaskResult.Success);
  });

  it('reports a failure', async () => {
    const crashReporter = createFakeCrashReporter();
    const error = new Error('The read failed');
    registerBackgroundTask(() => Promise.reject(error), crashReporter);

    const result = await jest.mocked(defineTask).mock.lastCall[1]();

    expect(result).toBe(BackgroundTaskResult.Failed);
    expect(crashReporter.errors).toEqual([error]);
  });

  it('reports that the system refused the registration', async () => {
    const crashReporter = createFakeCrashReporter();
    const error = new Error('Background tasks are not permitted');
    jest.mocked(registerTaskAsync).mockRejectedValueOnce(error);

    registerBackgroundTask(jest.fn(), crashReporter);

    await waitFor(() => expect(crashReporter.errors).toEqual([error]));
  });
});

describe('crash reports', () => {
  const DSN = 'https://key@sentry.peaberry.test/1';

  it('does not start Sentry without a DSN', () => {
    createSentryCrashReporter('');

    expect(init).not.toHaveBeenCalled();
  });

  it('passes an error to Sentry', () => {
    const error = new Error('The render failed');

    createSentryCrashReporter(DSN).reportError(error);

    expect(captureException).toHaveBeenCalledWith(error);
  });

  it('removes the user and the request from an event', () => {
    createSentryCrashReporter(DSN);

    const event = getLastArgument(init).beforeSend({
      level: 'error',
      user: { id: 'ana' },
      request: { url: '/ana' },
    });

    expect(event).toEqual({ level: 'error' });
  });
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reads isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeNetwork.subscribe(listener);

  getLastArgument(NetInfo.addEventListener)({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});
