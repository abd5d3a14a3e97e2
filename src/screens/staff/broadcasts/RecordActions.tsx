import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffBroadcast } from '../../../api/staffBroadcasts';
import { Button, ButtonRow, showToast } from '../../../components/common';
import { RemovalDialog } from '../../../components/staff/RemovalDialog';
import {
  deleteDraftBroadcast,
  withdrawPublishedBroadcast,
} from '../../../queries/staffBroadcasts';

/** A draft can be deleted. A published broadcast can only be withdrawn. */
export function RecordActions({ broadcast }: { broadcast: StaffBroadcast }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isDraft = broadcast.status === 'draft';
  const action = isDraft ? 'delete' : 'withdraw';
  // A retraction can restore an order that was replaced, so its text must not change.
  const isEditable = broadcast.orderLevel === undefined;

  const handleRemoved = () => {
    showToast(t(`staff.record.${action}.done`));
    if (isDraft) {
      navigation.goBack();
    }
  };

  return (
    <>
      <ButtonRow>
        <Button
          variant="dangerSecondary"
          label={t(`staff.record.${action}.label`)}
          onPress={() => setIsConfirming(true)}
        />
        {isEditable && (
          <Button
            icon="edit"
            label={t(isDraft ? 'staff.record.editDraft' : 'common.edit')}
            onPress={() =>
              navigation.navigate('StaffBroadcastEditor', {
                broadcastId: broadcast.id,
              })
            }
          />
        )}
      </ButtonRow>
      {isConfirming && (
        <RemovalDialog
          title={t(`staff.record.${action}.title`)}
          message={t(
            isDraft
              ? 'staff.record.irreversible'
              : 'staff.record.withdraw.message',
          )}
          confirmLabel={t(`staff.record.${action}.label`)}
          sendRequest={() =>
            isDraft
              ? deleteDraftBroadcast(broadcast.id)
              : withdrawPublishedBroadcast(broadcast.id)
          }
          onRemoved={handleRemoved}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
