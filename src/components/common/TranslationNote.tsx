import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

/** Explains why Japanese text is shown in another interface language. */
export function TranslationNote() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="translate"
      message={t('common.translationUnavailable')}
    />
  );
}
