import { bootstrap } from '../src/bootstrap';
import { queryClient } from '../src/queries/queryClient';
import type { Unsubscribe } from '../src/services';
import { createFakeServices, type FakeServices } from './fakes';

const disconnectCallbacks = new Set<Unsubscribe>();

afterEach(() => {
  disconnectCallbacks.forEach(disconnect => disconnect());
  disconnectCallbacks.clear();
  queryClient.clear();
});

/**
 * Connects the API client, the stores and i18next to `services`, as a launch
 * does. Call it before arranging a store, which it resets to the stored state.
 */
export async function bootstrapApp(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  disconnectCallbacks.add(await bootstrap(services));
  return services;
}
