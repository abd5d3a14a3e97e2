import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Section, showToast } from '../../components/common';
import { useServices } from '../../services';

const TEST_NOTIFICATION_ID = 'test';

/** Shows a local notification that looks and sounds like an emergency. */
export function TestNotificationSection({
  isPermitted,
}: {
  isPermitted: boolean;
}) {
  const { t } = useTranslation();
  const { push } = useServices();
  const [isReceived, setIsReceived] = useState(false);

  useEffect(
    () =>
      push.onReceive(({ id }) => {
        if (id === TEST_NOTIFICATION_ID) {
          setIsReceived(true);
        }
      }),
    [push],
  );

  function sendTestNotification() {
    push
      .showNotification({
        id: TEST_NOTIFICATION_ID,
        channel: 'emergency',
        priority: 'alarm',
        title: t('notifications.test.notificationTitle'),
        body: t('notifications.test.notificationBody'),
        payload: { type: 'test' },
      })
      .catch(() => showToast(t('common.errors.unexpected'), 'error'));
  }

  return (
    <Section
      title={t('notifications.test.title')}
      note={t('notifications.test.note')}
    >
      <Button
        variant="secondary"
        icon="notifications-active"
        label={t('notifications.test.send')}
        isDisabled={!isPermitted}
        onPress={sendTestNotification}
      />
      {isReceived && <Notice isAlert message={t('notifications.test.sent')} />}
    </Section>
  );
}
