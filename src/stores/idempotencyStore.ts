import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

/** After this, identical content is a new action and not a retry. */
const KEY_LIFETIME_MS = hoursToMilliseconds(1);

const stateSchema = z.object({
  pendingWrites: z.array(
    z.object({ request: z.string(), key: z.string(), sentAt: z.number() }),
  ),
});

const useIdempotencyStore = createPersistedStore({
  name: 'idempotencyKeys',
  version: 1,
  schema: stateSchema,
  initialState: { pendingWrites: [] },
});

/**
 * Calls `send` with an Idempotency-Key. Until a call succeeds, the same `scope`
 * and `content` get the same key, also after a restart, so a retry after a lost
 * response takes effect once.
 */
export async function withIdempotencyKey<Result>(
  scope: string,
  content: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
): Promise<Result> {
  const key = reserveKey(JSON.stringify([scope, content]));
  const result = await send(key);
  useIdempotencyStore.setState(({ pendingWrites }) => ({
    pendingWrites: pendingWrites.filter(write => write.key !== key),
  }));
  return result;
}

function reserveKey(request: string): string {
  const now = Date.now();
  const recentWrites = useIdempotencyStore
    .getState()
    .pendingWrites.filter(({ sentAt }) => now - sentAt < KEY_LIFETIME_MS);
  const key =
    recentWrites.find(write => write.request === request)?.key ?? createUuid();
  useIdempotencyStore.setState({
    pendingWrites: [
      ...recentWrites.filter(write => write.key !== key),
      { request, key, sentAt: now },
    ],
  });
  return key;
}
