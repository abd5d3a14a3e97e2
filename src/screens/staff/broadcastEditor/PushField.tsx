import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormValues } from '../../../broadcastEditing/formValues';
import { CheckboxRow, ListGroup } from '../../../components/common';

export function PushField() {
  const { t } = useTranslation();
  const { field } = useController<FormValues, 'sendPush'>({ name: 'sendPush' });

  return (
    <ListGroup>
      <CheckboxRow
        title={t('staff.editor.sendPush')}
        subtitle={t('staff.editor.sendPushHint')}
        isChecked={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
