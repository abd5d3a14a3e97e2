import type { ScreenMap } from '../routes';

export const orderScreens: ScreenMap = {};
