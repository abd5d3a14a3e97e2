import { HttpResponse } from 'msw';

import { bootstrapApp } from '../../test/bootstrapApp';
import { buildStaffBroadcast } from '../../test/factories/staffBroadcasts';
import { buildProblemResponse, mockWrites } from '../../test/mockWrites';
import { mockGetResponse } from '../../test/mockServer';
import { toFormValues } from './formValues';
import {
  createLocalDraft,
  type LocalDraft,
  refreshLocalDraft,
  useLocalDraftStore,
} from './localDraftStore';
import { submitLocalDraft } from './submitLocalDraft';

const LIST_PATH = '/staff/broadcasts';
const broadcast = buildStaffBroadcast();
const RECORD_PATH = `${LIST_PATH}/${broadcast.id}`;
const values = toFormValues(broadcast, true);

/** Returns the draft as it is stored after a submission that must fail. */
async function failToPublish(draft: LocalDraft): Promise<LocalDraft> {
  await expect(submitLocalDraft(draft, 'published')).rejects.toThrow();
  return refreshLocalDraft(draft);
}

beforeEach(async () => {
  await bootstrapApp();
});

it('deletes the local draft once it is saved', async () => {
  mockWrites('post', LIST_PATH, HttpResponse.json(broadcast));

  await submitLocalDraft(createLocalDraft(values, null), 'published');

  expect(useLocalDraftStore.getState().drafts).toEqual([]);
});

it('repeats the same request after a lost response', async () => {
  const writes = mockWrites(
    'post',
    LIST_PATH,
    HttpResponse.error(),
    HttpResponse.json(broadcast),
  );
  const draft = await failToPublish(createLocalDraft(values, null));

  await submitLocalDraft(draft, 'published');

  expect(writes).toHaveLength(2);
  expect(writes[1]).toEqual(writes[0]);
});

it('stores identical unconfirmed attempts once', async () => {
  const draft = await failToPublish(createLocalDraft(values, null));

  const retriedDraft = await failToPublish(draft);

  expect(retriedDraft.unconfirmedAttempts).toHaveLength(1);
});

it('does not count a refused attempt as unconfirmed', async () => {
  mockWrites('post', LIST_PATH, buildProblemResponse(401, 'unauthenticated'));

  const draft = await failToPublish(createLocalDraft(values, null));

  expect(draft.unconfirmedAttempts).toEqual([]);
});

it('finds the record that an attempt with earlier text created', async () => {
  mockWrites(
    'post',
    LIST_PATH,
    HttpResponse.error(),
    buildProblemResponse(422, 'idempotency_key_reused'),
    HttpResponse.json(broadcast),
  );
  mockGetResponse(RECORD_PATH, broadcast);
  const draft = await failToPublish(createLocalDraft(values, null));
  const editedDraft = { ...draft, values: { ...values, titleJa: '訂正' } };

  const result = await submitLocalDraft(editedDraft, 'published');

  expect(result).toEqual({ outcome: 'alreadyCreated', broadcast });
});

it("returns the colleague's version after a conflict and keeps the text", async () => {
  const colleagueVersion = { ...broadcast, version: 2 };
  mockWrites('put', RECORD_PATH, buildProblemResponse(409, 'version_conflict'));
  mockGetResponse(RECORD_PATH, colleagueVersion);
  const draft = createLocalDraft(values, broadcast);

  const result = await submitLocalDraft(draft, 'published');

  expect(result).toEqual({ outcome: 'changed', broadcast: colleagueVersion });
  expect(useLocalDraftStore.getState().drafts).toEqual([draft]);
});

it.each([
  [404, 'not_found'],
  [409, 'broadcast_withdrawn'],
  [409, 'order_active'],
])('reports a %i %s as uneditable', async (status, code) => {
  mockWrites('put', RECORD_PATH, buildProblemResponse(status, code));

  const result = await submitLocalDraft(
    createLocalDraft(values, broadcast),
    'published',
  );

  expect(result).toEqual({ outcome: 'uneditable' });
});
