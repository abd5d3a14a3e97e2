import i18next from 'i18next';
import { z } from 'zod';

import type { OutageSummary } from '../api/outages';
import { describeHouseholds, getAreaName } from '../feeds/outageAreas';
import { refreshFeedData, storeFeedData } from '../queries/feedQuery';
import { hasOutageProvider, outagesQuery } from '../queries/outages';
import type { DeviceNotification, PushService } from '../services';
import { createPersistedStore } from '../stores/persistedStore';
import { useSettingsStore } from '../stores/settingsStore';
import { notifyOnce } from './notifyOnce';

const MAX_NAMED_AREA_COUNT = 3;

/** The affected areas of the last summary; null before the first. */
const useSeenOutagesStore = createPersistedStore<{
  areaNames: string[] | null;
}>({
  name: 'seenOutages',
  version: 1,
  schema: z.object({ areaNames: z.array(z.string()).nullable() }),
  initialState: { areaNames: null },
});

/** Caches the summary of a live event and notifies of a new outage or a restoration. */
export async function applyOutageSummary(
  summary: OutageSummary,
  push: PushService,
): Promise<void> {
  await storeFeedData(outagesQuery, summary);
  await notifyOfChange(summary, push);
}

/** Fetches the summary and notifies of a change that was missed. */
export async function syncOutages(push: PushService): Promise<void> {
  if (!hasOutageProvider()) {
    return;
  }
  const snapshot = await refreshFeedData(outagesQuery);
  if (snapshot && !snapshot.isServerStale) {
    await notifyOfChange(snapshot.data, push);
  }
}

async function notifyOfChange(
  summary: OutageSummary,
  push: PushService,
): Promise<void> {
  const areaNames = [...new Set(summary.areas.map(area => area.name))];
  const seenNames = useSeenOutagesStore.getState().areaNames ?? areaNames;
  const newNames = areaNames.filter(name => !seenNames.includes(name));
  const isRestored = areaNames.length === 0 && seenNames.length > 0;

  if (newNames.length > 0 || isRestored) {
    await notifyOnce(push, {
      id: `outage:${summary.fetchedAt}`,
      channel: 'outage',
      priority: 'normal',
      payload: { type: 'outage' },
      ...(isRestored
        ? describeRestoration()
        : describeOutage(summary, newNames)),
    });
  }
  useSeenOutagesStore.setState({ areaNames });
}

type NotificationText = Pick<DeviceNotification, 'title' | 'body'>;

function describeOutage(
  { totalHouseholds }: OutageSummary,
  newAreaNames: string[],
): NotificationText {
  const { language } = useSettingsStore.getState();
  const names = newAreaNames
    .slice(0, MAX_NAMED_AREA_COUNT)
    .map(name => getAreaName(name, language));
  if (newAreaNames.length > MAX_NAMED_AREA_COUNT) {
    names.push('…');
  }
  return {
    title: i18next.t('outages.notification.newTitle', {
      areas: names.join(' · '),
    }),
    body: i18next.t('outages.notification.newBody', {
      households: describeHouseholds(totalHouseholds, language, i18next.t),
    }),
  };
}

function describeRestoration(): NotificationText {
  return {
    title: i18next.t('outages.notification.restoredTitle'),
    body: i18next.t('outages.notification.restoredBody'),
  };
}
