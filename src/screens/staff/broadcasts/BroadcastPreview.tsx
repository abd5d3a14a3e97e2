import type { Schemas } from '../../../api/types';
import { LanguageTexts } from '../../../components/staff/LanguageTexts';

interface BroadcastPreviewProps {
  content: Schemas['BroadcastContent'];
  /** Also shows the notification, which has the same text. */
  isPushed?: boolean;
}

export function BroadcastPreview({
  content: { titleJa, bodyJa, translations },
  isPushed = false,
}: BroadcastPreviewProps) {
  const texts = { ...translations, ja: { title: titleJa, body: bodyJa } };

  return (
    <LanguageTexts
      broadcasts={texts}
      notifications={isPushed ? texts : undefined}
    />
  );
}
