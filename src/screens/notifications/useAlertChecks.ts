import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/common';
import { useConnectionStore } from '../../notifications/liveUpdates';
import {
  useBatteryRestriction,
  useNotificationPermission,
  useOpenBatterySettings,
  useRegisterDevice,
} from '../../queries/alertReadiness';
import { useIsOnline } from '../../queries/useIsOnline';
import { useServices } from '../../services';

export interface CheckResult {
  status: 'passed' | 'failed' | 'pending';
  message: string;
  fix?: { label: string; apply: () => void };
}

export interface AlertCheck extends CheckResult {
  icon: IconName;
  title: string;
}

/** Returns the conditions on which an alert depends. One that cannot be read has failed. */
export function useAlertChecks(): Record<
  'permission' | 'connection' | 'battery',
  AlertCheck
> {
  const { t } = useTranslation();
  const { platform } = useServices().appInfo;
  return {
    permission: {
      icon: 'notifications',
      title: t('notifications.check.permission.title'),
      ...usePermissionResult(),
    },
    connection: {
      icon: 'cell-tower',
      title: t('notifications.check.connection.title'),
      ...useConnectionResult(),
    },
    battery: {
      icon: 'battery-std',
      title: t(`notifications.check.battery.${platform}.title`),
      ...useBatteryResult(),
    },
  };
}

function usePermissionResult(): CheckResult {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { data: permission, isPending, isError } = useNotificationPermission();
  const registration = useRegisterDevice();

  if (isPending) {
    return { status: 'pending', message: t('notifications.check.pending') };
  }
  if (permission === 'granted' && !isError) {
    return {
      status: 'passed',
      message: t('notifications.check.permission.passed'),
    };
  }
  if (permission === 'undetermined') {
    return {
      status: 'failed',
      message: t('notifications.invitation.title'),
      fix: {
        label: t('notifications.invitation.action'),
        apply: () => registration.mutate(),
      },
    };
  }
  return {
    status: 'failed',
    message: t(
      isError ? 'notifications.check.unknown' : 'notifications.off.title',
    ),
    fix: {
      label: t('notifications.off.openSettings'),
      apply: () => void linking.openSystemSettings(),
    },
  };
}

function useConnectionResult(): CheckResult {
  const { t } = useTranslation();
  const { status, reconnect } = useConnectionStore();
  const isOnline = useIsOnline();

  if (status === 'connected') {
    return {
      status: 'passed',
      message: t('notifications.check.connection.passed'),
    };
  }
  if (status === 'connecting' && isOnline) {
    return { status: 'pending', message: t('notifications.check.pending') };
  }
  return {
    status: 'failed',
    message: t(
      isOnline
        ? 'common.serverUnreachable'
        : 'notifications.check.connection.offline',
    ),
    fix: { label: t('common.retry'), apply: reconnect },
  };
}

function useBatteryResult(): CheckResult {
  const { t } = useTranslation();
  const { platform } = useServices().appInfo;
  const { data: isRestricted, isPending, isError } = useBatteryRestriction();
  const batterySettings = useOpenBatterySettings();

  if (isPending) {
    return { status: 'pending', message: t('notifications.check.pending') };
  }
  if (!isRestricted && !isError) {
    return {
      status: 'passed',
      message: t('notifications.check.battery.passed'),
    };
  }
  return {
    status: 'failed',
    message: isError
      ? t('notifications.check.unknown')
      : t(`notifications.check.battery.${platform}.failed`),
    fix: {
      label: t(`notifications.check.battery.${platform}.fix`),
      apply: () => batterySettings.mutate(),
    },
  };
}
