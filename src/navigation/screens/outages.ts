import type { ScreenMap } from '../routes';

export const outageScreens: ScreenMap = {};
