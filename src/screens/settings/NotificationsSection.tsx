import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  Section,
  SwitchRow,
} from '../../components/common';
import { isOutagePollingEnabled } from '../../notifications/syncNotifications';
import { useNotificationPermission } from '../../queries/alertReadiness';
import { useServices } from '../../services';
import {
  setNotificationEnabled,
  useSettingsStore,
} from '../../stores/settingsStore';

const optionalTopics = [
  {
    topic: 'evacuation',
    icon: 'directions-run',
    titleKey: 'common.categories.evacuation',
  },
  { topic: 'general', icon: 'info', titleKey: 'common.categories.general' },
  { topic: 'weather', icon: 'cloud', titleKey: 'home.tiles.weather' },
  { topic: 'outage', icon: 'bolt', titleKey: 'home.tiles.outages' },
] as const;

export function NotificationsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notify = useSettingsStore(state => state.notify);

  return (
    <Section title={t('notifications.title')}>
      <PermissionNotice />
      <ListGroup>
        <SwitchRow
          isOn
          isLocked
          icon="warning"
          title={t('common.categories.emergency')}
          subtitle={t('notifications.emergencyLocked')}
        />
        {optionalTopics.map(({ topic, icon, titleKey }) => (
          <SwitchRow
            key={topic}
            icon={icon}
            title={t(titleKey)}
            subtitle={
              topic === 'outage' && !isOutagePollingEnabled()
                ? t('notifications.outageUnreliable')
                : undefined
            }
            isOn={notify[topic]}
            onChange={isOn => setNotificationEnabled(topic, isOn)}
          />
        ))}
        <ListRow
          icon="task-alt"
          title={t('notifications.check.title')}
          onPress={() => navigation.navigate('AlertCheck')}
        />
      </ListGroup>
    </Section>
  );
}

function PermissionNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = useServices();
  const { data: permission } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <Notice
        tone="caution"
        icon="notifications-off"
        title={t('notifications.off.title')}
        message={t('notifications.off.message')}
      >
        <Button
          variant="secondary"
          label={t('notifications.off.openSettings')}
          onPress={() => void linking.openSystemSettings()}
        />
      </Notice>
    );
  }
  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications-active"
        title={t('notifications.invitation.title')}
        message={t('notifications.invitation.message')}
      >
        <Button
          label={t('notifications.invitation.action')}
          onPress={() => navigation.navigate('NotificationPermission')}
        />
      </Notice>
    );
  }
  return null;
}
