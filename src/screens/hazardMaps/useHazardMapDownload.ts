import { useEffect, useEffectEvent, useState } from 'react';

import type { HazardMap } from '../../api/hazardMaps';
import { saveHazardMap } from '../../queries/savedHazardMaps';
import { useIsOnline } from '../../queries/useIsOnline';
import { useServices } from '../../services';

export interface HazardMapDownload {
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
  hasFailed: boolean;
  retry: () => void;
}

/** Saves `hazardMap` while the screen is mounted, starting again when the connection returns. */
export function useHazardMapDownload(
  hazardMap: HazardMap | undefined,
): HazardMapDownload {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  const startDownload = useEffectEvent((signal: AbortSignal) => {
    setProgress(0);
    setHasFailed(false);
    if (hazardMap) {
      saveHazardMap(files, hazardMap, {
        signal,
        onProgress: setProgress,
      }).catch(() => {
        if (!signal.aborted) {
          setHasFailed(true);
        }
      });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    startDownload(controller.signal);
    return () => controller.abort();
  }, [hazardMap?.fileUrl, attemptCount, isOnline]);

  return {
    progress,
    hasFailed,
    retry: () => setAttemptCount(count => count + 1),
  };
}
