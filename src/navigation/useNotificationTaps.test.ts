import { act } from '@testing-library/react-native';

import { renderRoute } from '../../test/render';
import type { NotificationPayload } from '../services';
import { navigationRef } from './navigationRef';

describe('useNotificationTaps', () => {
  it.each<[NotificationPayload, object]>([
    [
      { type: 'broadcast', id: 'id-1', category: 'emergency' },
      { name: 'BroadcastDetail', params: { broadcastId: 'id-1' } },
    ],
    [{ type: 'broadcastSummary', ids: 'a,b' }, { name: 'BroadcastList' }],
    [{ type: 'weather' }, { name: 'Weather' }],
    [{ type: 'outage' }, { name: 'Outages' }],
    [{ type: 'test' }, { name: 'Home' }],
  ])('opens the screen of %j', async (payload, expectedRoute) => {
    const { services } = await renderRoute({ name: 'Home' });

    await act(async () => services.push.tapNotification(payload));

    expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});
