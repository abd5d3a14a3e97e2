import { bootstrapApp } from '../../test/bootstrapApp';
import {
  buildOutageArea,
  buildOutageSummary,
} from '../../test/factories/outages';
import type { FakeServices } from '../../test/fakes';
import { mockGetResponse } from '../../test/mockServer';
import type { OutageArea } from '../api/outages';
import { setNotificationEnabled } from '../stores/settingsStore';
import { applyOutageSummary, syncOutages } from './outageNotifications';

const honmachi = buildOutageArea();
const narato = buildOutageArea({ name: '楢戸', households: 280 });

let services: FakeServices;

beforeEach(async () => {
  services = await bootstrapApp();
});

async function applySummaries(...summaries: OutageArea[][]): Promise<void> {
  for (const [index, areas] of summaries.entries()) {
    const fetchedAt = `2026-10-10T1${index}:00:00Z`;
    await applyOutageSummary(
      buildOutageSummary({ areas, fetchedAt }),
      services.push,
    );
  }
}

function getTitles(): string[] {
  return services.push.notifications.map(({ title }) => title);
}

it('names the newly affected area and the total', async () => {
  await applySummaries([honmachi], [honmachi, narato]);

  expect(services.push.notifications).toMatchObject([
    {
      channel: 'outage',
      title: 'Power outage: Narato (楢戸)',
      body: '900 households without power in the town.',
    },
  ]);
});

it('takes the first summary as already seen', async () => {
  await applySummaries([honmachi]);

  expect(getTitles()).toEqual([]);
});

it('does not notify of a changed count', async () => {
  await applySummaries([honmachi], [{ ...honmachi, households: 700 }]);

  expect(getTitles()).toEqual([]);
});

it('notifies of a restoration once', async () => {
  await applySummaries([honmachi], [], []);

  expect(getTitles()).toEqual(['Power restored']);
});

it('does not announce a restoration while an area is still without power', async () => {
  await applySummaries([honmachi, narato], [narato]);

  expect(getTitles()).toEqual([]);
});

it('stays silent while the outage switch is off', async () => {
  setNotificationEnabled('outage', false);

  await applySummaries([], [honmachi]);

  expect(getTitles()).toEqual([]);
});

it('notifies of a missed outage when it synchronises', async () => {
  await applySummaries([]);
  mockGetResponse('/outages', buildOutageSummary({ areas: [honmachi] }));

  await syncOutages(services.push);

  expect(getTitles()).toEqual(['Power outage: Honmachi (本町)']);
});

it('does not take a provider failure for a restoration', async () => {
  await applySummaries([honmachi]);
  mockGetResponse(
    '/outages',
    { code: 'upstream_unavailable' },
    { status: 502 },
  );

  await expect(syncOutages(services.push)).rejects.toThrow();

  expect(getTitles()).toEqual([]);
});

it('does not let a request from before a live event announce a restoration', async () => {
  await applySummaries([]);
  mockGetResponse('/outages', buildOutageSummary());

  await Promise.all([
    syncOutages(services.push),
    applyOutageSummary(
      buildOutageSummary({ areas: [honmachi] }),
      services.push,
    ),
  ]);

  expect(getTitles()).toEqual(['Power outage: Honmachi (本町)']);
});
