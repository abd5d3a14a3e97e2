import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Card, Notice, Text } from '../../../components/common';

/** The address is quoted for a POSIX shell, since it may contain `'`, `$` or `&`. */
function formatResetCommand(email: string): string {
  return `machikoe reset-password --email '${email.replaceAll("'", "'\\''")}'`;
}

/** Says how the invited person gets a password. */
export function InvitationResult({
  user,
  isMailConfigured,
}: Schemas['StaffInvitationResult']) {
  const { t } = useTranslation();

  if (isMailConfigured) {
    return (
      <Notice
        isAlert
        tone="success"
        title={t('staffAccounts.invite.sentTitle')}
        message={t('staffAccounts.invite.sentMessage')}
      />
    );
  }
  return (
    <>
      <Notice
        isAlert
        tone="caution"
        title={t('staffAccounts.invite.noMailTitle')}
        message={t('staffAccounts.invite.noMailMessage')}
      />
      <Card>
        <Text selectable variant="secondary" language="en">
          {formatResetCommand(user.email)}
        </Text>
      </Card>
    </>
  );
}
