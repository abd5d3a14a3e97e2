import type { ScreenMap } from '../routes';

export const notificationScreens: ScreenMap = {};
