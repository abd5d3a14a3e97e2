import { replaceEqualDeep } from '@tanstack/react-query';

import { toApiError } from '../api/errors';
import {
  createBroadcast,
  fetchStaffBroadcast,
  type StaffBroadcast,
  updateBroadcast,
} from '../api/staffBroadcasts';
import { isOutcomeUnknown } from '../api/writeOutcome';
import { listTranslations, toBroadcastContent } from './formValues';
import {
  deleteLocalDraft,
  type LocalDraft,
  type SaveAttempt,
  storeLocalDraft,
} from './localDraftStore';

type SubmitConflict =
  /** The record is no longer the version that the draft started from. */
  | { outcome: 'changed'; broadcast: StaffBroadcast }
  /** An earlier attempt with other content created the record. */
  | { outcome: 'alreadyCreated'; broadcast: StaffBroadcast }
  /** The record was deleted or withdrawn, or announces an active order. */
  | { outcome: 'uneditable' };

export type SubmitResult =
  { outcome: 'saved'; broadcast: StaffBroadcast } | SubmitConflict;

const CHANGED_CODES = ['version_conflict', 'idempotency_key_reused'];
const UNEDITABLE_CODES = ['not_found', 'broadcast_withdrawn', 'order_active'];

/**
 * Sends `draft` to the server. It is deleted from the device only when saved;
 * after a conflict or a rejection it keeps its text.
 */
export async function submitLocalDraft(
  draft: LocalDraft,
  status: SaveAttempt['status'],
): Promise<SubmitResult> {
  const attempt = { values: draft.values, status };
  storeLocalDraft(addUnconfirmedAttempt(draft, attempt));
  try {
    const broadcast = await sendAttempt(draft, attempt);
    deleteLocalDraft(draft.id);
    return { outcome: 'saved', broadcast };
  } catch (error) {
    const apiError = toApiError(error);
    if (!isOutcomeUnknown(apiError)) {
      // A refused attempt saved nothing, so only the earlier ones stay unconfirmed.
      storeLocalDraft(draft);
    }
    const conflict = await findConflict(draft, apiError.code);
    if (conflict) {
      return conflict;
    }
    throw error;
  }
}

function addUnconfirmedAttempt(
  draft: LocalDraft,
  attempt: SaveAttempt,
): LocalDraft {
  const otherAttempts = draft.unconfirmedAttempts.filter(
    other => replaceEqualDeep(other, attempt) !== other,
  );
  return { ...draft, unconfirmedAttempts: [...otherAttempts, attempt] };
}

function sendAttempt(
  { base, idempotencyKey }: LocalDraft,
  { values, status }: SaveAttempt,
): Promise<StaffBroadcast> {
  const input = {
    ...toBroadcastContent(values),
    status,
    sendPush: values.sendPush,
  };
  if (!base) {
    return createBroadcast(input, idempotencyKey);
  }
  const update = {
    ...input,
    version: base.version,
    confirmedLanguages: listTranslations(values, 'current'),
  };
  return updateBroadcast(base.broadcastId, update, idempotencyKey);
}

async function findConflict(
  draft: LocalDraft,
  errorCode: string,
): Promise<SubmitConflict | null> {
  if (draft.base === null) {
    return errorCode === 'idempotency_key_reused'
      ? findCreatedBroadcast(draft)
      : null;
  }
  if (CHANGED_CODES.includes(errorCode)) {
    const broadcast = await fetchStaffBroadcast(draft.base.broadcastId);
    return { outcome: 'changed', broadcast };
  }
  return UNEDITABLE_CODES.includes(errorCode)
    ? { outcome: 'uneditable' }
    : null;
}

/**
 * The key is spent, so replaying is harmless: the attempt that was saved
 * returns its original response, and every other one is refused.
 */
async function findCreatedBroadcast(
  draft: LocalDraft,
): Promise<SubmitConflict> {
  for (const attempt of draft.unconfirmedAttempts) {
    try {
      const { id } = await sendAttempt(draft, attempt);
      const broadcast = await fetchStaffBroadcast(id);
      return { outcome: 'alreadyCreated', broadcast };
    } catch (error) {
      const { code } = toApiError(error);
      if (code === 'not_found') {
        return { outcome: 'uneditable' };
      }
      if (code !== 'idempotency_key_reused') {
        throw error;
      }
    }
  }
  return { outcome: 'uneditable' };
}
