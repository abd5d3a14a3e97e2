import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../../api/errors';
import type { StaffBroadcast } from '../../../api/staffBroadcasts';
import {
  deleteLocalDraft,
  type LocalDraft,
  rebaseLocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import {
  isOutcomeUnknown,
  type SubmitConflict,
} from '../../../broadcastEditing/submitLocalDraft';
import {
  Button,
  ConfirmDialog,
  Dialog,
  Text,
} from '../../../components/common';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { radii, spacing, useTheme } from '../../../theme';
import { StatusBadge } from '../broadcasts/StatusBadge';
import { type SubmitMutation, useOpenRecord } from './useSubmitDraft';

interface SubmitProblemDialogProps {
  draft: LocalDraft;
  submission: SubmitMutation;
}

/** Explains a failed or conflicting submission. Closing it keeps the text. */
export function SubmitProblemDialog({
  draft,
  submission,
}: SubmitProblemDialogProps) {
  const { t } = useTranslation();
  const { data: result, error, reset } = submission;

  if (result && result.outcome !== 'saved') {
    return <ConflictDialog draft={draft} conflict={result} onClose={reset} />;
  }
  const apiError = error && toApiError(error);
  // The sign-in form replaces the screen when the session has expired.
  if (!apiError || apiError.status === 401) {
    return null;
  }
  return (
    <ConfirmDialog
      isVisible
      title={getErrorMessage(apiError)}
      message={t(
        isOutcomeUnknown(apiError)
          ? 'staff.problem.unconfirmed'
          : 'staff.problem.notSaved',
      )}
      confirmLabel={t('common.retry')}
      cancelLabel={t('common.close')}
      onConfirm={() => submission.mutate(draft)}
      onCancel={reset}
    />
  );
}

interface ConflictDialogProps {
  draft: LocalDraft;
  conflict: SubmitConflict;
  onClose: () => void;
}

function ConflictDialog({ draft, conflict, onClose }: ConflictDialogProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const saved = conflict.outcome === 'uneditable' ? null : conflict.broadcast;

  const keepText = (base: StaffBroadcast | null) => {
    rebaseLocalDraft(draft, base);
    onClose();
  };

  const discardText = (broadcastId: string) => {
    onClose();
    deleteLocalDraft(draft.id);
    openRecord(broadcastId);
  };

  return (
    <Dialog
      isVisible
      title={t(`staff.conflict.${conflict.outcome}.title`)}
      message={t(`staff.conflict.${conflict.outcome}.message`)}
      onCancel={onClose}
    >
      {saved && <SavedVersion broadcast={saved} />}
      <View style={styles.actions}>
        {saved && (
          <Button
            label={t('staff.conflict.keepMine')}
            onPress={() => keepText(saved)}
          />
        )}
        {conflict.outcome !== 'changed' && (
          <Button
            variant={saved ? 'secondary' : 'primary'}
            label={t('staff.conflict.keepAsNew')}
            onPress={() => keepText(null)}
          />
        )}
        {saved && (
          <Button
            variant="dangerSecondary"
            label={t('staff.conflict.discardMine')}
            onPress={() => discardText(saved.id)}
          />
        )}
        <Button variant="text" label={t('common.close')} onPress={onClose} />
      </View>
    </Dialog>
  );
}

function SavedVersion({ broadcast }: { broadcast: StaffBroadcast }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.savedVersion, { borderColor: colors.border }]}>
      <StatusBadge status={broadcast.status} />
      <Text variant="bodyStrong" language="ja">
        {broadcast.titleJa}
      </Text>
      <Text language="ja">{broadcast.bodyJa}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
  savedVersion: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
