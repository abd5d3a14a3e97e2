import { bootstrapApp } from '../../test/bootstrapApp';
import {
  buildGaleAdvisory,
  buildWeatherNotice,
  buildWeatherReport,
} from '../../test/factories/weather';
import type { FakeServices } from '../../test/fakes';
import { mockGetResponse } from '../../test/mockServer';
import type { WeatherNotice } from '../api/weather';
import { setNotificationEnabled } from '../stores/settingsStore';
import { applyWeatherReport, syncWeather } from './weatherNotifications';

const rainWarning = buildWeatherNotice();
const rainUrgentWarning = buildWeatherNotice({
  code: '43',
  level: 'danger',
  alertLevel: 4,
});
const RAIN_WARNING_TITLE = 'Level 3 Warning (Heavy Rain)';

let services: FakeServices;

beforeEach(async () => {
  services = await bootstrapApp();
});

async function applyReports(...reports: WeatherNotice[][]): Promise<void> {
  for (const items of reports) {
    await applyWeatherReport(buildWeatherReport({ items }), services.push);
  }
}

function getTitles(): string[] {
  return services.push.notifications.map(({ title }) => title);
}

it('names a new warning and says what to do', async () => {
  await applyReports([], [rainWarning]);

  expect(services.push.notifications).toMatchObject([
    {
      channel: 'weather',
      title: RAIN_WARNING_TITLE,
      body: 'People who need time to move should leave dangerous places now.',
      payload: { type: 'weather' },
    },
  ]);
});

it('takes the first report as already seen', async () => {
  await applyReports([rainWarning]);

  expect(getTitles()).toEqual([]);
});

it('does not notify of an advisory', async () => {
  await applyReports([], [buildGaleAdvisory()]);

  expect(getTitles()).toEqual([]);
});

it('sounds an alarm for an upgrade to level 4', async () => {
  await applyReports([rainWarning], [rainUrgentWarning]);

  expect(services.push.notifications).toMatchObject([
    { title: 'Level 4 Urgent Warning (Heavy Rain)', priority: 'alarm' },
  ]);
});

it('does not notify of a downgrade to a warning', async () => {
  await applyReports([rainUrgentWarning], [rainWarning]);

  expect(getTitles()).toEqual([]);
});

it('notifies of a lower warning about another hazard', async () => {
  const landslideWarning = buildWeatherNotice({ code: '09' });

  await applyReports(
    [rainUrgentWarning],
    [rainUrgentWarning, landslideWarning],
  );

  expect(getTitles()).toEqual(['Level 3 Warning (Landslide)']);
});

it('notifies of a warning that was lifted and issued again between two reports', async () => {
  const reissued = buildWeatherNotice({ issuedAt: '2026-10-12T00:00:00Z' });

  await applyReports([rainWarning], [reissued]);

  expect(getTitles()).toEqual([RAIN_WARNING_TITLE]);
});

it("does not notify of a river's follow-up report", async () => {
  const flood = buildWeatherNotice({
    id: 'river-1',
    codeSpace: 'river',
    code: '30',
  });

  await applyReports([flood], [{ ...flood, code: '31' }]);

  expect(getTitles()).toEqual([]);
});

it('stays silent while the weather switch is off', async () => {
  setNotificationEnabled('weather', false);

  await applyReports([], [rainWarning]);

  expect(getTitles()).toEqual([]);
});

it('notifies of a missed warning when it synchronises', async () => {
  await applyReports([]);
  mockGetResponse('/weather', buildWeatherReport({ items: [rainWarning] }));

  await syncWeather(services.push);

  expect(getTitles()).toEqual([RAIN_WARNING_TITLE]);
});

it('notifies once for a live event, a restart and a synchronisation', async () => {
  await applyReports([], [rainWarning]);
  mockGetResponse('/weather', buildWeatherReport({ items: [rainWarning] }));
  await bootstrapApp(services);

  await syncWeather(services.push);

  expect(getTitles()).toEqual([RAIN_WARNING_TITLE]);
});

it('notifies on the next report when the system failed to show a warning', async () => {
  await applyReports([]);
  jest
    .spyOn(services.push, 'showNotification')
    .mockRejectedValueOnce(new Error('notification service unavailable'));
  await expect(applyReports([rainWarning])).rejects.toThrow();

  await applyReports([rainWarning]);

  expect(getTitles()).toEqual([RAIN_WARNING_TITLE]);
});
