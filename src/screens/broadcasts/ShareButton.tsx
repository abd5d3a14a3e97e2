import { useTranslation } from 'react-i18next';

import type { Broadcast } from '../../api/broadcasts';
import { IconButton, showToast } from '../../components/common';
import { useLanguage } from '../../i18n';
import { getBroadcastText } from '../../i18n/broadcastText';
import { useServices } from '../../services';
import { townConfig } from '../../town/townConfig';
import { formatAbsoluteDateTime } from '../../utils/time';

/** Shares the text with its source, date and status, so that it cannot pass as newer. */
export function ShareButton({ broadcast }: { broadcast: Broadcast }) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const language = useLanguage();

  function shareBroadcast() {
    const { airedAt, orderStatus = 'current' } = broadcast;
    const { title, body } = getBroadcastText(broadcast, language);
    const paragraphs = [
      orderStatus !== 'current' && t(`broadcasts.orderStatus.${orderStatus}`),
      title,
      body,
      `${townConfig.name[language]} · ${formatAbsoluteDateTime(airedAt, language)}`,
    ];
    linking
      .shareText({ title, message: paragraphs.filter(Boolean).join('\n\n') })
      .catch(() => showToast(t('common.errors.unexpected'), 'error'));
  }

  return (
    <IconButton
      icon="share"
      label={t('broadcasts.share')}
      onPress={shareBroadcast}
    />
  );
}
