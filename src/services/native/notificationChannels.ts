import {
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
} from '@notifee/react-native';

import type { ChannelNames, DeviceNotification } from '../push';

type ChannelId = keyof ChannelNames;

/** A drawable in `android/app/src/main/res`. */
export const SMALL_ICON = 'ic_notification';

/** Without a press action, a tap on Android does not open the app. */
export const PRESS_ACTION = { id: 'default' };

/** `alarm.wav`, in Android's `res/raw` and in the iOS bundle. */
export const ALARM_SOUND = { android: 'alarm', ios: 'alarm.wav' };

/** Android fixes these when it first creates a channel: changing one needs a new id. */
const channelSettings: Record<ChannelId, Partial<AndroidChannel>> = {
  // EmergencyChannel.kt has already created it, on the alarm stream.
  emergency: { importance: AndroidImportance.HIGH, sound: ALARM_SOUND.android },
  emergencyUpdate: { importance: AndroidImportance.DEFAULT },
  evacuation: { importance: AndroidImportance.HIGH },
  general: { importance: AndroidImportance.DEFAULT },
  weather: { importance: AndroidImportance.HIGH },
  outage: { importance: AndroidImportance.DEFAULT },
};

export function buildChannels(names: ChannelNames): AndroidChannel[] {
  return (Object.keys(channelSettings) as ChannelId[]).map(id => ({
    id,
    name: names[id],
    // A channel without `sound` is silent.
    sound: 'default',
    visibility: AndroidVisibility.PUBLIC,
    ...channelSettings[id],
  }));
}

export function getChannelId({
  channel,
  priority,
}: DeviceNotification): ChannelId {
  return channel === 'emergency' && priority === 'normal'
    ? 'emergencyUpdate'
    : channel;
}
