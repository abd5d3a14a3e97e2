import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createEmitter } from '../emitter';
import type { KeyValueStorage } from '../keyValueStorage';
import type { PermissionStatus } from '../permissionStatus';
import type {
  DeviceNotification,
  NotificationPayload,
  PushService,
} from '../push';
import {
  ALARM_SOUND,
  buildChannels,
  getChannelId,
  PRESS_ACTION,
  SMALL_ICON,
} from './notificationChannels';

const HAS_ASKED_KEY = 'push.hasAskedPermission';
/** Android 13, the first version that prompts for notifications. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** Call once, while `index.js` loads: notifee needs its handlers before any event. */
export function createNativePush(storage: KeyValueStorage): PushService {
  const received = createEmitter<DeviceNotification>();

  async function getPermissionStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) {
      const isBlocked = await notifee.isChannelBlocked('emergency');
      return isBlocked ? 'denied' : 'granted';
    }
    // Android reports "denied" before its first prompt too.
    const canPrompt =
      Platform.OS === 'android' &&
      Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
      (await storage.getItem(HAS_ASKED_KEY)) === null;
    return canPrompt ? 'undetermined' : 'denied';
  }

  return {
    getPermissionStatus,
    onReceive: received.subscribe,
    onOpen: listenForTaps(),
    async register() {
      if ((await getPermissionStatus()) === 'undetermined') {
        await notifee.requestPermission();
        await storage.setItem(HAS_ASKED_KEY, 'true');
      }
      return getPermissionStatus();
    },
    configureChannels: names => notifee.createChannels(buildChannels(names)),
    async showNotification(notification) {
      // iOS rejects without the permission, and a rejection would be retried forever.
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
        return;
      }
      await notifee.displayNotification(buildNotification(notification));
      received.emit(notification);
    },
    async getDisplayedNotifications() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({ id, notification }) =>
        id === undefined ? [] : [{ id, payload: getPayload(notification) }],
      );
    },
    cancelNotification: id => notifee.cancelDisplayedNotification(id),
  };
}

/** Holds a tap that arrives before the navigator subscribes, as on a cold start. */
function listenForTaps(): PushService['onOpen'] {
  let listener: ((payload: NotificationPayload) => void) | null = null;
  let pendingTap: Notification | null = null;
  let hasReadInitialTap = false;

  function handleTap(notification: Notification) {
    pendingTap = listener ? null : notification;
    listener?.(getPayload(notification));
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  // iOS delivers a cold-start tap as a foreground event.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return nextListener => {
    listener = nextListener;
    if (pendingTap) {
      handleTap(pendingTap);
    } else if (Platform.OS === 'android' && !hasReadInitialTap) {
      void notifee
        .getInitialNotification()
        .then(initial => initial && handleTap(initial.notification));
    }
    hasReadInitialTap = true;
    return () => {
      listener = null;
    };
  };
}

function buildNotification(notification: DeviceNotification): Notification {
  const channelId = getChannelId(notification);
  const isEmergencyAlarm = channelId === 'emergency';
  const isAlarm = notification.priority === 'alarm';
  const body = formatText(notification.body);
  return {
    id: notification.id,
    title: formatText(notification.title),
    body,
    data: notification.payload,
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      pressAction: PRESS_ACTION,
      showTimestamp: true,
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and reads these two from the notification.
      importance: isAlarm ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      sound: isEmergencyAlarm ? ALARM_SOUND.android : 'default',
      ...(isEmergencyAlarm && { category: AndroidCategory.ALARM }),
      // notifee rejects this style with empty text.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: {
      sound: isEmergencyAlarm ? ALARM_SOUND.ios : 'default',
      interruptionLevel: isAlarm ? 'timeSensitive' : 'active',
    },
  };
}

/** On Android notifee parses text as HTML, which drops line breaks and `<…>`. */
function formatText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');
}

function getPayload({ data = {} }: Notification): NotificationPayload {
  return Object.fromEntries(
    Object.entries(data).filter(
      (entry): entry is [string, string] => typeof entry[1] === 'string',
    ),
  );
}
