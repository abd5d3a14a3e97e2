import { onlineManager } from '@tanstack/react-query';

import { type AnalyticsEvent, postAnalyticsEvents } from '../api/analytics';
import { useSettingsStore } from '../stores/settingsStore';

/** The server's limit for one batch. */
const MAX_QUEUE_LENGTH = 50;

const queue: AnalyticsEvent[] = [];
let isSending = false;

/**
 * Reports a view of a resident's screen. One request is in flight at a time;
 * events that overflow the queue or fail to send are dropped.
 */
export async function recordScreenView(screen: string): Promise<void> {
  const isStaffScreen = screen.startsWith('Staff');
  if (
    isStaffScreen ||
    !onlineManager.isOnline() ||
    queue.length >= MAX_QUEUE_LENGTH
  ) {
    return;
  }
  const { deviceId, language } = useSettingsStore.getState();
  queue.push({ deviceId, screen, language });
  if (isSending) {
    return;
  }

  isSending = true;
  while (queue.length > 0) {
    await postAnalyticsEvents(queue.splice(0)).catch(() => undefined);
  }
  isSending = false;
}
