import { useTranslation } from 'react-i18next';

import { ListGroup, Notice, Screen } from '../../components/common';
import { useServices } from '../../services';
import { AlertCheckRow } from './AlertCheckRow';
import { TestNotificationSection } from './TestNotificationSection';
import { useAlertChecks, type CheckResult } from './useAlertChecks';

export function AlertCheckScreen() {
  const { t } = useTranslation();
  const { platform } = useServices().appInfo;
  const checks = useAlertChecks();

  return (
    <Screen title={t('notifications.check.title')}>
      <CheckSummary results={Object.values(checks)} />
      {platform === 'ios' && (
        <Notice
          tone="caution"
          icon="schedule"
          title={t('notifications.check.iosLimit.title')}
          message={t('notifications.check.iosLimit.message')}
        />
      )}
      <ListGroup>
        <AlertCheckRow check={checks.permission} />
        <AlertCheckRow check={checks.connection} />
        <AlertCheckRow check={checks.battery} />
      </ListGroup>
      <TestNotificationSection
        isPermitted={checks.permission.status === 'passed'}
      />
    </Screen>
  );
}

/** Says that the device is ready only once every check has passed. */
function CheckSummary({ results }: { results: CheckResult[] }) {
  const { t } = useTranslation();

  if (results.some(result => result.status === 'failed')) {
    return (
      <Notice
        isAlert
        tone="caution"
        title={t('notifications.check.failedTitle')}
        message={t('notifications.check.failedMessage')}
      />
    );
  }
  if (results.some(result => result.status === 'pending')) {
    return <Notice tone="neutral" title={t('notifications.check.pending')} />;
  }
  return (
    <Notice
      isAlert
      tone="success"
      title={t('notifications.check.passedTitle')}
      message={t('notifications.check.passedMessage')}
    />
  );
}
