import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { StaffBroadcast } from '../api/staffBroadcasts';
import { createPersistedStore } from '../stores/persistedStore';
import { type FormValues, formValuesSchema } from './formValues';

const attemptSchema = z.object({
  values: formValuesSchema,
  status: z.enum(['draft', 'published']),
});

const localDraftSchema = z.object({
  id: z.string(),
  values: formValuesSchema,
  /** The record that is being edited, or null for a new broadcast. */
  base: z
    .object({
      broadcastId: z.string(),
      version: z.number(),
      isPublished: z.boolean(),
      hasAudio: z.boolean(),
    })
    .nullable(),
  /** The same for every attempt, so at most one of them takes effect. */
  idempotencyKey: z.string(),
  /** The attempts that were sent and may have been saved without a response. */
  unconfirmedAttempts: z.array(attemptSchema),
});

export type SaveAttempt = z.infer<typeof attemptSchema>;

/** The editor's content that the server does not have yet. */
export type LocalDraft = z.infer<typeof localDraftSchema>;

const stateSchema = z.object({
  /** The most recently changed first. */
  drafts: z.array(localDraftSchema),
});

export const useLocalDraftStore = createPersistedStore({
  name: 'localDrafts',
  version: 1,
  schema: stateSchema,
  initialState: { drafts: [] },
});

/** Returns a draft that is not stored until `storeLocalDraft` is called. */
export function createLocalDraft(
  values: FormValues,
  broadcast: StaffBroadcast | null,
): LocalDraft {
  return {
    id: createUuid(),
    values,
    base: broadcast && {
      broadcastId: broadcast.id,
      version: broadcast.version,
      isPublished: broadcast.status === 'published',
      hasAudio: broadcast.audioUrl !== null,
    },
    idempotencyKey: createUuid(),
    unconfirmedAttempts: [],
  };
}

/** Returns `draft` as stored now, or unchanged if it is not stored. */
export function refreshLocalDraft(draft: LocalDraft): LocalDraft {
  return findLocalDraft(({ id }) => id === draft.id) ?? draft;
}

export function findLocalDraft(
  isMatch: (draft: LocalDraft) => boolean,
): LocalDraft | undefined {
  return useLocalDraftStore.getState().drafts.find(isMatch);
}

export function useLocalDraft(id: string): LocalDraft | undefined {
  return useLocalDraftStore(({ drafts }) =>
    drafts.find(draft => draft.id === id),
  );
}

export function storeLocalDraft(draft: LocalDraft): void {
  useLocalDraftStore.setState(({ drafts }) => ({
    drafts: [draft, ...drafts.filter(({ id }) => id !== draft.id)],
  }));
}

/** Keeps the text of `draft` as an edit of `broadcast`, or as a new broadcast for null. */
export function rebaseLocalDraft(
  draft: LocalDraft,
  broadcast: StaffBroadcast | null,
): void {
  storeLocalDraft({
    ...createLocalDraft(draft.values, broadcast),
    id: draft.id,
  });
}

export function deleteLocalDraft(id: string): void {
  useLocalDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter(draft => draft.id !== id),
  }));
}
