import { z } from 'zod';

import { createPersistedStore } from '../stores/persistedStore';

/** Far more than the server lists, so an id outlives its stay in the list. */
const MAX_ID_COUNT = 1000;

const schema = z.object({
  /** What was shown or switched off, oldest first. */
  notifiedIds: z.array(z.string()),
  /** What the server listed when this installation first asked. Null until then. */
  preexistingIds: z.array(z.string()).nullable(),
});

export const useNotifiedStore = createPersistedStore<z.infer<typeof schema>>({
  name: 'notified',
  version: 1,
  schema,
  initialState: { notifiedIds: [], preexistingIds: null },
});

export function markNotified(ids: string[]): void {
  useNotifiedStore.setState(({ notifiedIds }) => ({
    notifiedIds: [...notifiedIds, ...ids].slice(-MAX_ID_COUNT),
  }));
}
