import { apiClient } from './client';
import type { Schemas } from './types';

export type AnalyticsEvent = Schemas['AnalyticsEvent'];

export async function postAnalyticsEvents(
  items: AnalyticsEvent[],
): Promise<void> {
  await apiClient.post('/events', { items });
}
