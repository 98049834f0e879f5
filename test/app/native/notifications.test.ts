import { notifeeModule } from '../../support/nativeModules';
import notifee, {
  AlarmType,
  AndroidDefaults,
  AuthorizationStatus,
} from '@notifee/react-native';
import {
  notificationPermission,
  notifier,
} from '../../../src/native/notifications';

const TOMORROW = Date.now() + 86_400_000;

/** Returns the arguments after the library's validation, with its defaults applied. */
async function scheduleNotification() {
  await notifier.schedule('ashura-eve', TOMORROW, 'Ashura', 'Tomorrow');
  const [[notification, trigger]] =
    notifeeModule.createTriggerNotification.mock.calls;
  return { notification, trigger };
}

test('schedules the text under its id', async () => {
  const { notification } = await scheduleNotification();
  expect(notification).toMatchObject({
    id: 'ashura-eve',
    title: 'Ashura',
    body: 'Tomorrow',
  });
});

test('uses an inexact alarm', async () => {
  const { trigger } = await scheduleNotification();
  expect(trigger).toMatchObject({
    timestamp: TOMORROW,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('asks for no sound on either platform', async () => {
  const createSpy = jest.spyOn(notifee, 'createTriggerNotification');
  const { notification } = await scheduleNotification();
  const [[{ android }]] = createSpy.mock.calls;
  expect(notification.ios.sound).toBeUndefined();
  expect(android.defaults).toEqual([AndroidDefaults.LIGHTS]);
});

test('a past instant rejects and does not throw', async () => {
  await expect(notifier.schedule('id', 1, 'Title', 'Body')).rejects.toThrow(
    'must be in the future',
  );
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
  ['NOT_DETERMINED', false],
])('the status %s is granted: %s', async (status, expected) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  notifeeModule.getNotificationSettings.mockResolvedValue(settings);
  notifeeModule.requestPermission.mockResolvedValue(settings);
  expect(await notificationPermission.isGranted()).toBe(expected);
  expect(await notificationPermission.request()).toBe(expected);
});
