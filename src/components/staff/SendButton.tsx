import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common';

interface SendButtonProps {
  label: string;
  isEmergency: boolean;
  /** Replaces `label` with Retry, after a send that was not confirmed. */
  isRetry: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/** The button appears where Review was, so a double tap there would send unread text. */
const ENABLE_DELAY_MS = 600;

/** The last step of a review screen. */
export function SendButton({
  label,
  isEmergency,
  isRetry,
  isBusy,
  onPress,
}: SendButtonProps) {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button
      variant={isEmergency ? 'danger' : 'primary'}
      icon={isRetry ? 'refresh' : 'send'}
      label={isRetry ? t('common.retry') : label}
      isDisabled={!isEnabled}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
