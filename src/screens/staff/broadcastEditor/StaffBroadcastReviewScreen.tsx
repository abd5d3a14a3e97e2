import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import { useAudioUploadStore } from '../../../broadcastEditing/audioUploadStore';
import {
  listTranslations,
  toBroadcastContent,
} from '../../../broadcastEditing/formValues';
import {
  type LocalDraft,
  useLocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import { ListGroup, ListRow, Notice } from '../../../components/common';
import { ReviewScreen } from '../../../components/staff/ReviewScreen';
import { SendButton } from '../../../components/staff/SendButton';
import { SendEffects } from '../../../components/staff/SendEffects';
import { SendFailureNotice } from '../../../components/staff/SendFailureNotice';
import { languages } from '../../../i18n/languages';
import { getWriteErrorMessage } from '../../../i18n/writeErrorMessage';
import type { ScreenProps } from '../../../navigation/routes';
import { BroadcastPreview } from '../broadcasts/BroadcastPreview';
import { ConflictDialog } from './ConflictDialog';
import { useSubmitDraft } from './useSubmitDraft';

export function StaffBroadcastReviewScreen({
  route,
}: ScreenProps<'StaffBroadcastReview'>) {
  const storedDraft = useLocalDraft(route.params.localDraftId);
  // Publishing deletes the stored draft just before this screen closes.
  const [initialDraft] = useState(storedDraft);
  const draft = storedDraft ?? initialDraft;

  return draft ? <DraftReview draft={draft} /> : null;
}

function DraftReview({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const publishMutation = useSubmitDraft('published');
  const audio = useAudioUploadStore(state => state.selections[draft.id]);
  const { values, base } = draft;
  const isCorrection = base?.isPublished ?? false;
  const isPushed = values.sendPush && !isCorrection;
  const isUnconfirmed = draft.unconfirmedAttempts.length > 0;

  return (
    <ReviewScreen
      sendError={publishMutation.error}
      effects={<SendEffects isPushed={isPushed} />}
      sendButton={
        <SendButton
          label={t(
            isCorrection
              ? 'staff.review.publishCorrection'
              : 'staff.review.publish',
          )}
          isEmergency={values.category === 'emergency'}
          isRetry={publishMutation.isError && isUnconfirmed}
          isBusy={publishMutation.isPending}
          onPress={() => publishMutation.mutate(draft)}
        />
      }
    >
      {publishMutation.error ? (
        <SendFailureNotice
          isUnconfirmed={isUnconfirmed}
          reason={getWriteErrorMessage(toApiError(publishMutation.error))}
        />
      ) : (
        <CoverageNotice draft={draft} />
      )}
      <BroadcastPreview
        content={toBroadcastContent(values)}
        isPushed={isPushed}
      />
      <ListGroup>
        <ListRow
          icon="label-outline"
          title={t('broadcasts.categoryFilter')}
          value={t(`common.categories.${values.category}`)}
        />
        {audio ? (
          <ListRow
            icon="audio-file"
            title={audio.name}
            subtitle={t('staff.audio.afterTextNote')}
          />
        ) : (
          <ListRow
            icon={base?.hasAudio ? 'volume-up' : 'volume-off'}
            title={t(
              base?.hasAudio ? 'staff.review.audioKept' : 'staff.audio.none',
            )}
          />
        )}
      </ListGroup>
      <ConflictDialog
        draft={draft}
        result={publishMutation.data}
        onClose={publishMutation.reset}
      />
    </ReviewScreen>
  );
}

function CoverageNotice({ draft: { values } }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const languageCount = 1 + listTranslations(values, 'current').length;
  const hasOutdated = listTranslations(values, 'outdated').length > 0;

  if (languageCount === languages.length) {
    return <Notice tone="success" title={t('staff.review.complete')} />;
  }
  return (
    <Notice
      tone="caution"
      icon="translate"
      title={t('staff.review.incomplete', { number: languageCount })}
      message={t(
        hasOutdated
          ? 'staff.review.outdatedLeftOut'
          : 'staff.translations.note',
      )}
    />
  );
}
