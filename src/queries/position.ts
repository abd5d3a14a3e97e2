import { useQuery } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import {
  type LocationService,
  type PermissionStatus,
  useServices,
} from '../services';
import type { Coordinate } from '../shelters/distance';
import { useNow } from '../utils/useNow';
import { queryClient } from './queryClient';

export interface Position extends Coordinate {
  /** Radius of the uncertainty, in metres. */
  accuracy: number;
}

export interface PositionResult {
  /** Undefined until it has been read. */
  permissionStatus: PermissionStatus | undefined;
  /** Null without the permission or a recent fix. */
  position: Position | null;
  /** The permission is granted, but the last attempt gave no fix. */
  isUnavailable: boolean;
  /** Prompts unless the user has answered before, and resolves to the position, if any. */
  requestPosition: () => Promise<Position | null>;
}

const REFRESH_INTERVAL_MS = 20_000;
/** An older fix would give wrong distances to someone who is moving. */
const MAX_POSITION_AGE_MS = minutesToMilliseconds(5);

// Only `public` keys are persisted, so the position is never stored.
const PERMISSION_KEY = ['device', 'locationPermission'];
const POSITION_KEY = ['device', 'position'];

/** Follows the device's position while the app is in the foreground. It never prompts by itself. */
export function usePosition(): PositionResult {
  const { location } = useServices();
  const now = useNow();
  const { data: permissionStatus } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermissionStatus(),
  });
  const isGranted = permissionStatus === 'granted';
  const { data, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => readPosition(location),
    enabled: isGranted,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  async function requestPosition() {
    const status =
      permissionStatus === 'undetermined'
        ? await location.requestPermission()
        : permissionStatus;
    // Android's prompt pauses the app, which starts a read that may predate the answer.
    await queryClient.cancelQueries({ queryKey: PERMISSION_KEY });
    queryClient.setQueryData(PERMISSION_KEY, status);
    if (status !== 'granted') {
      return null;
    }
    const result = await refetch({ cancelRefetch: false });
    return result.isSuccess ? result.data : null;
  }

  const isRecent = now - dataUpdatedAt <= MAX_POSITION_AGE_MS;
  const position = isGranted && isRecent && data ? data : null;
  return {
    permissionStatus,
    position,
    isUnavailable: isGranted && !position && errorUpdatedAt > dataUpdatedAt,
    requestPosition,
  };
}

async function readPosition(location: LocationService): Promise<Position> {
  const {
    latitude,
    longitude,
    accuracy = 0,
  } = await location.getCurrentPosition();
  return { lat: latitude, lon: longitude, accuracy };
}
