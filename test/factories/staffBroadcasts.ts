import type { StaffBroadcast } from '../../src/api/staffBroadcasts';
import { buildBroadcast } from './broadcasts';

export function buildStaffBroadcast(
  overrides: Partial<StaffBroadcast> = {},
): StaffBroadcast {
  return {
    ...buildBroadcast(),
    version: 1,
    sendPush: false,
    sentDeviceCount: null,
    ...overrides,
  };
}
