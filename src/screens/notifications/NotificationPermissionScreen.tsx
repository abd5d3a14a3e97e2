import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  showToast,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/routes';
import {
  useBatteryRestriction,
  useRegisterDevice,
} from '../../queries/alertReadiness';
import type { PermissionStatus } from '../../services';

/** Explains the permission before the system's one prompt. */
export function NotificationPermissionScreen({
  navigation,
}: ScreenProps<'NotificationPermission'>) {
  const { t } = useTranslation();
  const registration = useRegisterDevice();
  const { data: isBatteryRestricted } = useBatteryRestriction();

  function handleAnswer(status: PermissionStatus) {
    if (status === 'granted' && isBatteryRestricted) {
      // The permission alone would not wake this device; the check offers the fix.
      navigation.replace('AlertCheck');
      return;
    }
    if (status === 'granted') {
      showToast(t('notifications.permission.granted'), 'success');
    }
    navigation.goBack();
  }

  return (
    <Screen
      title={t('notifications.title')}
      footer={
        <>
          <Button
            label={t('notifications.invitation.action')}
            isBusy={registration.isPending}
            onPress={() =>
              registration.mutate(undefined, {
                onSuccess: handleAnswer,
                onError: () =>
                  showToast(t('common.errors.unexpected'), 'error'),
              })
            }
          />
          <Button
            variant="text"
            label={t('notifications.permission.later')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <EmptyState
        icon="notifications-active"
        tone="info"
        title={t('notifications.permission.title')}
        message={t('notifications.permission.message')}
      />
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('notifications.permission.language')}
        />
        <ListRow icon="tune" title={t('notifications.permission.choice')} />
        <ListRow icon="lock" title={t('notifications.permission.privacy')} />
      </ListGroup>
    </Screen>
  );
}
