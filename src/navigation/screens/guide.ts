import type { ScreenMap } from '../routes';

export const guideScreens: ScreenMap = {};
