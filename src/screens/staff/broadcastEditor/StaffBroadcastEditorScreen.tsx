import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import {
  getSourceText,
  toFormValues,
} from '../../../broadcastEditing/formValues';
import {
  createLocalDraft,
  findLocalDraft,
  type LocalDraft,
} from '../../../broadcastEditing/localDraftStore';
import { Screen, SkeletonCards } from '../../../components/common';
import { StaffQueryError } from '../../../components/staff/StaffQueryError';
import type { RouteParams, ScreenProps } from '../../../navigation/routes';
import { getStaffBroadcastQuery } from '../../../queries/staffBroadcasts';
import { BroadcastEditor } from './BroadcastEditor';

type EditorParams = NonNullable<RouteParams['StaffBroadcastEditor']>;

const EMPTY_CONTENT: Schemas['BroadcastContent'] = {
  titleJa: '',
  bodyJa: '',
  category: 'general',
  translations: {},
};

/** Chooses what the editor starts from: unsent text, a record, a template or nothing. */
export function StaffBroadcastEditorScreen({
  route: { params = {} },
}: ScreenProps<'StaffBroadcastEditor'>) {
  const [unsentDraft] = useState(() => findUnsentDraft(params));

  if (unsentDraft) {
    return <BroadcastEditor isRestored createDraft={() => unsentDraft} />;
  }
  if (params.broadcastId) {
    return <StoredBroadcastEditor broadcastId={params.broadcastId} />;
  }
  const values = params.content
    ? toFormValues(params.content, true)
    : toFormValues(EMPTY_CONTENT, false);
  return <BroadcastEditor createDraft={() => createLocalDraft(values, null)} />;
}

function findUnsentDraft({
  localDraftId,
  broadcastId,
  content,
  isBlank,
}: EditorParams): LocalDraft | undefined {
  if (localDraftId) {
    return findLocalDraft(({ id }) => id === localDraftId);
  }
  if (content) {
    // The same text resumes its draft, whose idempotency key prevents a second broadcast.
    return findLocalDraft(
      ({ base, values }) =>
        base === null && getSourceText(values) === getSourceText(content),
    );
  }
  return isBlank
    ? undefined
    : findLocalDraft(({ base }) => base?.broadcastId === broadcastId);
}

function StoredBroadcastEditor({ broadcastId }: { broadcastId: string }) {
  const { t } = useTranslation();
  const query = useQuery(getStaffBroadcastQuery(broadcastId));
  const broadcast = query.data;

  if (!broadcast) {
    return (
      <Screen title={t('staff.editor.editTitle')}>
        <StaffQueryError query={query} />
        {query.isPending && <SkeletonCards />}
      </Screen>
    );
  }
  return (
    <BroadcastEditor
      createDraft={() =>
        createLocalDraft(toFormValues(broadcast, broadcast.sendPush), broadcast)
      }
    />
  );
}
