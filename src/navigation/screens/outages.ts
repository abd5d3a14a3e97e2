import { OutagesScreen } from '../../screens/outages/OutagesScreen';
import type { ScreenMap } from '../routes';

export const outageScreens: ScreenMap = { Outages: OutagesScreen };
