import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  IconButton,
  Screen,
} from '../../../components/common';
import type { ScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../queries/queryKeys';
import { ActiveOrdersSection } from './ActiveOrdersSection';
import { RecordsSection } from './RecordsSection';
import { SystemStatusSection } from './SystemStatusSection';
import { UnsentSection } from './UnsentSection';

export function StaffConsoleScreen({
  navigation,
}: ScreenProps<'StaffConsole'>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return (
    <Screen
      title={t('staff.console.title')}
      actions={
        <IconButton
          icon="account-circle"
          label={t('staff.console.account')}
          onPress={() => navigation.navigate('StaffAccount')}
        />
      }
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: queryKeys.allStaff })
      }
    >
      <ButtonRow>
        <Button
          variant="danger"
          icon="warning"
          label={t('staff.console.issueOrder')}
          onPress={() => navigation.navigate('StaffOrderEditor')}
        />
        <Button
          icon="add"
          label={t('staff.broadcasts.new')}
          onPress={() => navigation.navigate('StaffBroadcastEditor')}
        />
      </ButtonRow>
      <ActiveOrdersSection />
      <UnsentSection />
      <RecordsSection />
      <SystemStatusSection />
    </Screen>
  );
}
