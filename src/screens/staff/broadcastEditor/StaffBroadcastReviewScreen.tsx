import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAudioUploadStore } from '../../../broadcastEditing/audioUploadStore';
import {
  listTranslations,
  toBroadcastContent,
} from '../../../broadcastEditing/formValues';
import {
  type LocalDraft,
  useLocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../../components/common';
import { useFormatters } from '../../../hooks/useFormatters';
import { languages } from '../../../i18n/languages';
import type { ScreenProps } from '../../../navigation/routes';
import { useSystemStatus } from '../../../queries/systemStatus';
import { BroadcastPreview } from '../broadcasts/BroadcastPreview';
import { SubmitProblemDialog } from './SubmitProblemDialog';
import { useSubmitDraft } from './useSubmitDraft';

export function StaffBroadcastReviewScreen({
  route,
}: ScreenProps<'StaffBroadcastReview'>) {
  const storedDraft = useLocalDraft(route.params.localDraftId);
  // Publishing deletes the stored draft just before this screen closes.
  const [initialDraft] = useState(storedDraft);
  const draft = storedDraft ?? initialDraft;

  return draft ? <Review draft={draft} /> : null;
}

function Review({ draft }: { draft: LocalDraft }) {
  const { t } = useTranslation();
  const publish = useSubmitDraft('published');
  const audio = useAudioUploadStore(state => state.selections[draft.id]);
  const { values, base } = draft;
  const isCorrection = base?.isPublished ?? false;
  const isPushed = values.sendPush && !isCorrection;

  return (
    <Screen
      title={t('staff.editor.review')}
      footer={
        <>
          <PushSummary isPushed={isPushed} />
          <Button
            icon="send"
            variant={values.category === 'emergency' ? 'danger' : 'primary'}
            label={t(
              isCorrection
                ? 'staff.review.publishCorrection'
                : 'staff.review.publish',
            )}
            isBusy={publish.isPending}
            onPress={() => publish.mutate(draft)}
          />
        </>
      }
    >
      <CoverageNotice draft={draft} />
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
      <SubmitProblemDialog draft={draft} submission={publish} />
    </Screen>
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

function PushSummary({ isPushed }: { isPushed: boolean }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const count = useSystemStatus().data?.connectedDeviceCount;
  const pushMessage =
    count === undefined
      ? t('staff.review.notifies')
      : t('staff.review.notifiesCount', { count, number: formatNumber(count) });

  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {isPushed ? pushMessage : t('staff.delivery.none')}
    </Text>
  );
}
