import type { ScreenMap } from '../routes';

export const broadcastScreens: ScreenMap = {};
