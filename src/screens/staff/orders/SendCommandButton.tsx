import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common';
import {
  getCommandEffect,
  type OrderCommand,
} from '../../../orders/orderCommand';

interface SendCommandButtonProps {
  command: OrderCommand;
  isRetry: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/** The button appears where Review was, so a double tap there would send an unread order. */
const ENABLE_DELAY_MS = 600;

export function SendCommandButton({
  command,
  isRetry,
  isBusy,
  onPress,
}: SendCommandButtonProps) {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(false);
  const effect = getCommandEffect(command);
  const level = command.kind === 'lift' ? undefined : command.input.level;

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button
      variant={effect === 'ended' ? 'primary' : 'danger'}
      icon={isRetry ? 'refresh' : 'send'}
      label={
        isRetry
          ? t('common.retry')
          : t(`staffOrders.review.submit.${effect}`, { level })
      }
      isDisabled={!isEnabled}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
