import { fetchSnapshot, type Snapshot } from './snapshot';
import type { Schemas } from './types';

export type Broadcast = Schemas['Broadcast'];
export type BroadcastCategory = Schemas['BroadcastCategory'];
export type BroadcastPage = Schemas['BroadcastPage'];
export type WithdrawnBroadcastList = Schemas['WithdrawnBroadcastList'];

interface PageFilter {
  cursor?: string | null;
  category?: BroadcastCategory;
}

/** Returns true for an order's broadcast that applies to none of its districts any more. */
export function isSuperseded({ orderStatus }: Broadcast): boolean {
  return orderStatus === 'superseded' || orderStatus === 'retracted';
}

export function fetchBroadcastPage(
  { cursor, category }: PageFilter,
  previous?: Snapshot<BroadcastPage>,
): Promise<Snapshot<BroadcastPage>> {
  const query = [
    cursor && `cursor=${encodeURIComponent(cursor)}`,
    category && `category=${category}`,
  ]
    .filter(Boolean)
    .join('&');
  return fetchSnapshot(
    query ? `/broadcasts?${query}` : '/broadcasts',
    previous,
  );
}

export function fetchBroadcast(
  broadcastId: string,
  previous?: Snapshot<Broadcast>,
): Promise<Snapshot<Broadcast>> {
  return fetchSnapshot(
    `/broadcasts/${encodeURIComponent(broadcastId)}`,
    previous,
  );
}

export function fetchWithdrawnBroadcasts(
  previous?: Snapshot<WithdrawnBroadcastList>,
): Promise<Snapshot<WithdrawnBroadcastList>> {
  return fetchSnapshot('/broadcasts/withdrawn', previous);
}
