import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffShelters: undefined;
    StaffHazardMaps: undefined;
  }
}

export const staffShelterScreens: ScreenMap = {};
