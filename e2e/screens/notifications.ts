import type { ScreenState } from '../support';

const alertCheck = { name: 'AlertCheck' };

export const screenStates: ScreenState[] = [
  {
    name: 'home-invitation',
    deviceOptions: { notificationPermission: 'undetermined' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.invitation.action')),
  },
  {
    name: 'home-denied',
    deviceOptions: { notificationPermission: 'denied' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.off.title')),
  },
  {
    name: 'settings-invitation',
    route: { name: 'Settings' },
    deviceOptions: { notificationPermission: 'undetermined' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.invitation.title')),
  },
  {
    name: 'settings-denied',
    route: { name: 'Settings' },
    deviceOptions: { notificationPermission: 'denied' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.off.message')),
  },
  {
    name: 'permission',
    route: { name: 'NotificationPermission' },
    deviceOptions: { notificationPermission: 'undetermined' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.permission.title')),
  },
  {
    name: 'check-passed',
    route: alertCheck,
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.check.passedTitle')),
  },
  {
    name: 'check-failed',
    route: alertCheck,
    deviceOptions: {
      notificationPermission: 'denied',
      isBatteryRestricted: true,
      isOnline: false,
    },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.check.battery.android.fix')),
  },
  {
    name: 'check-ios',
    route: alertCheck,
    deviceOptions: { platform: 'ios' },
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.check.passedTitle')),
  },
  {
    name: 'check-test-sent',
    route: alertCheck,
    act: ({ page, t }) =>
      page.getByRole('button', { name: t('notifications.test.send') }).click(),
    getReadyElement: ({ page, t }) =>
      page.getByText(t('notifications.test.sent')),
  },
];
