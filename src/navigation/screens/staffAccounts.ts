import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffUsers: undefined;
    StaffAuditLog: undefined;
    StaffAccount: undefined;
    StaffPasswordReset: undefined;
  }
}

export const staffAccountScreens: ScreenMap = {};
