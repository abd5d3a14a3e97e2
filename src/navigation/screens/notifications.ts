import { AlertCheckScreen } from '../../screens/notifications/AlertCheckScreen';
import { NotificationPermissionScreen } from '../../screens/notifications/NotificationPermissionScreen';
import type { ScreenMap } from '../routes';

export const notificationScreens: ScreenMap = {
  AlertCheck: AlertCheckScreen,
  NotificationPermission: NotificationPermissionScreen,
};
