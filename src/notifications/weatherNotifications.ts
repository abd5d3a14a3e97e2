import i18next from 'i18next';
import { z } from 'zod';

import type { WeatherNotice, WeatherReport } from '../api/weather';
import {
  colorLevels,
  getNoticeAction,
  getNoticeHazard,
  getNoticeTitle,
} from '../feeds/weatherNotices';
import { refreshFeedData, storeFeedData } from '../queries/feedQuery';
import { isWarning, weatherQuery } from '../queries/weather';
import type { DeviceNotification, PushService } from '../services';
import { createPersistedStore } from '../stores/persistedStore';
import { notifyOnce } from './notifyOnce';

const seenWarningSchema = z.object({
  /** What the warning is about. A warning replaces the one with the same subject. */
  subject: z.string(),
  rank: z.number(),
  issuedAt: z.string(),
});

type SeenWarning = z.infer<typeof seenWarningSchema>;

/** The warnings of the last report; null before the first. */
const useSeenWarningsStore = createPersistedStore<{
  warnings: SeenWarning[] | null;
}>({
  name: 'seenWarnings',
  version: 1,
  schema: z.object({ warnings: z.array(seenWarningSchema).nullable() }),
  initialState: { warnings: null },
});

/** Caches the report of a live event and notifies of its new warnings. */
export async function applyWeatherReport(
  report: WeatherReport,
  push: PushService,
): Promise<void> {
  await storeFeedData(weatherQuery, report);
  await notifyOfNewWarnings(report, push);
}

/** Fetches the report and notifies of the warnings that were missed. */
export async function syncWeather(push: PushService): Promise<void> {
  const snapshot = await refreshFeedData(weatherQuery);
  if (snapshot && !snapshot.isServerStale) {
    await notifyOfNewWarnings(snapshot.data, push);
  }
}

async function notifyOfNewWarnings(
  report: WeatherReport,
  push: PushService,
): Promise<void> {
  const warnings = report.items.filter(isWarning);
  const seenWarnings = useSeenWarningsStore.getState().warnings;
  const newWarnings = seenWarnings
    ? warnings.filter(warning => isNewOrUpgraded(warning, seenWarnings))
    : [];
  // The most severe comes last, which puts it on top in the notification centre.
  for (const warning of newWarnings.reverse()) {
    await notifyOnce(push, buildNotification(warning));
  }
  useSeenWarningsStore.setState({ warnings: warnings.map(toSeenWarning) });
}

/** A new issue time at the same rank means that it was lifted and issued again. */
function isNewOrUpgraded(
  notice: WeatherNotice,
  seenWarnings: SeenWarning[],
): boolean {
  const { subject, rank, issuedAt } = toSeenWarning(notice);
  return !seenWarnings.some(
    seen =>
      seen.subject === subject &&
      (seen.rank > rank || (seen.rank === rank && seen.issuedAt === issuedAt)),
  );
}

function toSeenWarning(notice: WeatherNotice): SeenWarning {
  const hazard = getNoticeHazard(notice);
  return {
    subject: hazard === 'river' || hazard === 'other' ? notice.id : hazard,
    rank: colorLevels[notice.level],
    issuedAt: notice.issuedAt,
  };
}

function buildNotification(notice: WeatherNotice): DeviceNotification {
  return {
    id: `${notice.id}:${notice.level}:${notice.issuedAt}`,
    channel: 'weather',
    priority: notice.level === 'warning' ? 'normal' : 'alarm',
    title: getNoticeTitle(notice, i18next.t),
    body: getNoticeAction(notice, i18next.t),
    payload: { type: 'weather' },
  };
}
