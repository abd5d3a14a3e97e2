import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffOrderEditor: undefined;
    StaffTemplates: undefined;
  }
}

export const staffOrderScreens: ScreenMap = {};
