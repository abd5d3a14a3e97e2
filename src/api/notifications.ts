import type { Language } from '../i18n/languages';
import { resolveServerUrl } from './client';
import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type LiveEvent = Schemas['LiveEvent'];
export type NotificationList = Schemas['NotificationList'];
export type PushNotification = Schemas['PushNotification'];

export function fetchNotifications(
  language: Language,
  previous?: Snapshot<NotificationList>,
): Promise<Snapshot<NotificationList>> {
  return fetchSnapshot(`/notifications?language=${language}`, previous);
}

export function getLiveUrl(language: Language): string {
  return resolveServerUrl(`/live?language=${language}`).replace(/^http/, 'ws');
}
