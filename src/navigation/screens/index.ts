import { HomeScreen } from '../../screens/home/HomeScreen';
import type { ScreenMap } from '../routes';
import { broadcastScreens } from './broadcasts';
import { guideScreens } from './guide';
import { hazardMapScreens } from './hazardMaps';
import { notificationScreens } from './notifications';
import { orderScreens } from './orders';
import { outageScreens } from './outages';
import { settingsScreens } from './settings';
import { shelterScreens } from './shelters';
import { staffScreens } from './staff';
import { staffAccountScreens } from './staffAccounts';
import { staffOrderScreens } from './staffOrders';
import { staffShelterScreens } from './staffShelters';
import { weatherScreens } from './weather';

export const screens: ScreenMap = {
  Home: HomeScreen,
  ...broadcastScreens,
  ...guideScreens,
  ...hazardMapScreens,
  ...notificationScreens,
  ...orderScreens,
  ...outageScreens,
  ...settingsScreens,
  ...shelterScreens,
  ...staffScreens,
  ...staffAccountScreens,
  ...staffOrderScreens,
  ...staffShelterScreens,
  ...weatherScreens,
};
