import { http, HttpResponse } from 'msw';

import { bootstrapApp } from '../../test/bootstrapApp';
import { getApiUrl, mockServer } from '../../test/mockServer';
import type { AnalyticsEvent } from '../api/analytics';
import { useSettingsStore } from '../stores/settingsStore';
import { recordScreenView } from './screenViews';

function captureEvents(): AnalyticsEvent[] {
  const events: AnalyticsEvent[] = [];
  mockServer.use(
    http.post<never, { items: AnalyticsEvent[] }>(
      getApiUrl('/events'),
      async ({ request }) => {
        events.push(...(await request.json()).items);
        return new HttpResponse(null, { status: 204 });
      },
    ),
  );
  return events;
}

beforeEach(() => bootstrapApp());

it('sends only the device id, screen and language', async () => {
  const events = captureEvents();

  await recordScreenView('Weather');

  expect(events).toEqual([
    {
      deviceId: useSettingsStore.getState().deviceId,
      screen: 'Weather',
      language: 'en',
    },
  ]);
});

it('sends nothing from a staff screen', async () => {
  const events = captureEvents();

  await recordScreenView('StaffConsole');

  expect(events).toEqual([]);
});

it('drops an event whose request failed', async () => {
  await recordScreenView('Weather');
  const events = captureEvents();

  await recordScreenView('Home');

  expect(events.map(event => event.screen)).toEqual(['Home']);
});

it('queues at most 50 events behind a request', async () => {
  const events = captureEvents();

  await Promise.all(
    Array.from({ length: 200 }, () => recordScreenView('Home')),
  );

  expect(events).toHaveLength(51);
});
