import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/common';
import { useNotificationPermission } from '../../queries/alertReadiness';
import { useServices } from '../../services';

/** One row that invites to turn alerts on, or says that the system blocks them. */
export function NotificationsOffNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useServices();
  const { data: permission } = useNotificationPermission();

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <ListGroup>
      {permission === 'denied' ? (
        <ListRow
          isTitleStrong
          icon="notifications-off"
          iconTone="caution"
          title={t('notifications.off.title')}
          subtitle={t('notifications.off.openSettings')}
          onPress={() => void linking.openSystemSettings()}
        />
      ) : (
        <ListRow
          isTitleStrong
          icon="notifications-active"
          iconTone="info"
          title={t('notifications.invitation.action')}
          subtitle={t('notifications.invitation.message')}
          onPress={() => navigation.navigate('NotificationPermission')}
        />
      )}
    </ListGroup>
  );
}
