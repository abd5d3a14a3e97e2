import type { ScreenMap } from '../routes';

export const weatherScreens: ScreenMap = {};
