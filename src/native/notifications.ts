import notifee, {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';
import type { NotificationPermission, Notifier } from '../services/appServices';

function getAndroidOptions(): NotificationAndroid {
  return {
    // MainApplication.kt creates this channel, with a name in the system's language.
    channelId: 'islamic-events',
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    // Android 7 has no channels, and the library's defaults there include a sound.
    importance: AndroidImportance.LOW,
    defaults: [AndroidDefaults.LIGHTS],
  };
}

export const notifier: Notifier = {
  async schedule(id, at, title, body) {
    await notifee.createTriggerNotification(
      { id, title, body, android: getAndroidOptions() },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: at,
        // An exact alarm is dropped silently without SCHEDULE_EXACT_ALARM.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL
  );
}

export const notificationPermission: NotificationPermission = {
  isGranted: async () => isAuthorized(await notifee.getNotificationSettings()),
  request: async () =>
    isAuthorized(
      await notifee.requestPermission({
        alert: true,
        badge: false,
        carPlay: false,
        sound: false,
      }),
    ),
};
