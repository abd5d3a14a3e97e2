import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StaffBroadcast } from '../../../api/staffBroadcasts';
import {
  deleteLocalDraft,
  type LocalDraft,
  rebaseLocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import type { SubmitResult } from '../../../broadcastEditing/submitLocalDraft';
import { Button, Dialog, Text } from '../../../components/common';
import { radii, spacing, useTheme } from '../../../theme';
import { StatusBadge } from '../broadcasts/StatusBadge';
import { useOpenRecord } from './useOpenRecord';

interface ConflictDialogProps {
  draft: LocalDraft;
  /** The dialog is visible while this is a conflict. */
  result: SubmitResult | undefined;
  onClose: () => void;
}

/** Explains a submission that conflicts with the saved record. Closing it keeps the text. */
export function ConflictDialog({
  draft,
  result,
  onClose,
}: ConflictDialogProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();

  if (!result || result.outcome === 'saved') {
    return null;
  }
  const saved = result.outcome === 'uneditable' ? null : result.broadcast;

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
      title={t(`staff.conflict.${result.outcome}.title`)}
      message={t(`staff.conflict.${result.outcome}.message`)}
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
        {result.outcome !== 'changed' && (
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
