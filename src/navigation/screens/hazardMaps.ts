import type { ScreenMap } from '../routes';

export const hazardMapScreens: ScreenMap = {};
