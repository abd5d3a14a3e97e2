import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/common';
import {
  type DocumentKind,
  type PickedDocument,
  useServices,
} from '../services';

/** Holds the document that the user picked last. `onAccepted` receives one of at most `maxBytes`. */
export function usePickDocument(
  kind: DocumentKind,
  maxBytes: number,
  onAccepted?: (document: PickedDocument) => void,
) {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const [document, setDocument] = useState<PickedDocument | null>(null);
  const exceedsLimit = (picked: PickedDocument | null) =>
    (picked?.sizeBytes ?? 0) > maxBytes;

  async function pickDocument() {
    const picked = await documentPicker.pickDocument(kind).catch(() => {
      showToast(t('common.errors.unexpected'), 'error');
      return null;
    });
    if (picked) {
      setDocument(picked);
      if (!exceedsLimit(picked)) {
        onAccepted?.(picked);
      }
    }
  }

  return {
    document,
    isTooLarge: exceedsLimit(document),
    pickDocument,
    clearDocument: () => setDocument(null),
  };
}
