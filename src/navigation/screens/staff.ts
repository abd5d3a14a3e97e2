import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffSignIn: undefined;
    StaffConsole: undefined;
    StaffBroadcasts: undefined;
    StaffBroadcastEditor: { broadcastId?: string } | undefined;
  }
}

export const staffScreens: ScreenMap = {};
