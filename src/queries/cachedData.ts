import { useIsFetching } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../services';
import { clearOfflineCache, getOfflineCacheByteCount } from './offlineCache';
import {
  deleteSavedHazardMaps,
  getSavedHazardMapByteCount,
} from './savedHazardMaps';

/** Returns the size of the cached responses and hazard maps, and a function that clears them. */
export function useCachedData() {
  const { files } = useServices();
  const isFetching = useIsFetching() > 0;
  const [byteCount, setByteCount] = useState<number>();

  const updateByteCount = useCallback(async () => {
    setByteCount(
      (await getSavedHazardMapByteCount(files)) + getOfflineCacheByteCount(),
    );
  }, [files]);

  // Measuring serialises the cache, so it runs only when a refresh starts or ends.
  useEffect(() => {
    updateByteCount().catch(() => setByteCount(undefined));
  }, [isFetching, updateByteCount]);

  async function clear() {
    clearOfflineCache();
    await deleteSavedHazardMaps(files);
    await updateByteCount();
  }

  return { byteCount, clear };
}
