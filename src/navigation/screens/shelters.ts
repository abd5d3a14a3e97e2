import type { ScreenMap } from '../routes';

export const shelterScreens: ScreenMap = {};
