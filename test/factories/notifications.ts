import { v4 as createUuid } from 'uuid';

import type { PushNotification } from '../../src/api/notifications';

type Overrides = Partial<PushNotification> & {
  category?: PushNotification['payload']['category'];
};

export function buildPushNotification({
  category = 'emergency',
  ...overrides
}: Overrides = {}): PushNotification {
  return {
    notificationId: createUuid(),
    payload: { type: 'broadcast', id: createUuid(), category },
    title: 'Bear sighted near the school',
    body: 'Stay indoors.',
    priority: category === 'emergency' ? 'alarm' : 'normal',
    createdAt: '2026-10-10T17:02:00Z',
    ...overrides,
  };
}
