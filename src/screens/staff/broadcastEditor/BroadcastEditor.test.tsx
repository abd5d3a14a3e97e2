import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { bootstrapApp } from '../../../../test/bootstrapApp';
import { buildStaffBroadcast } from '../../../../test/factories/staffBroadcasts';
import { buildPickedDocument } from '../../../../test/fakes';
import { mockGetResponse } from '../../../../test/mockServer';
import { mockWrites } from '../../../../test/mockWrites';
import { pressButton } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import { MAX_AUDIO_BYTES } from '../../../broadcastEditing/audioUploadStore';
import { toFormValues } from '../../../broadcastEditing/formValues';
import {
  createLocalDraft,
  storeLocalDraft,
  useLocalDraftStore,
} from '../../../broadcastEditing/localDraftStore';
import type { RouteParams } from '../../../navigation/routes';

const broadcast = buildStaffBroadcast();
const RECORD_PATH = `/staff/broadcasts/${broadcast.id}`;

async function renderEditor(params?: RouteParams['StaffBroadcastEditor']) {
  mockGetResponse(RECORD_PATH, broadcast);
  signInAsStaff();
  const result = await renderRoute({ name: 'StaffBroadcastEditor', params });
  await screen.findByLabelText('Title (Japanese)');
  return result;
}

function enterText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it.each([
  ['Emergency', true],
  ['Evacuation', true],
  ['General', false],
])('for %s sets the send-push box to %s', async (category, isChecked) => {
  await renderEditor({ content: broadcast });

  fireEvent.press(screen.getByRole('radio', { name: category }));

  expect(screen.getByRole('checkbox', { checked: isChecked })).toBeTruthy();
});

it('stores no local draft for an editor that was only opened', async () => {
  await renderEditor({ broadcastId: broadcast.id });

  expect(useLocalDraftStore.getState().drafts).toEqual([]);
});

it('deletes the local draft when its text is cleared', async () => {
  await renderEditor();
  enterText('Title (Japanese)', '断水');
  expect(useLocalDraftStore.getState().drafts).toHaveLength(1);

  enterText('Title (Japanese)', '');

  expect(useLocalDraftStore.getState().drafts).toEqual([]);
});

it("shows the server's field error beside its field", async () => {
  mockWrites(
    'post',
    '/staff/broadcasts',
    HttpResponse.json(
      {
        code: 'validation_failed',
        errors: [{ field: 'bodyJa', code: 'invalid' }],
      },
      { status: 422 },
    ),
  );
  await renderEditor({ content: broadcast });

  await pressButton('Save draft');

  expect(await screen.findByText("This isn't valid.")).toBeOnTheScreen();
});

it('names an incomplete translation that is not on screen', async () => {
  await renderEditor({ content: broadcast });
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
  enterText('Title (Français)', 'Coupure');
  fireEvent.press(screen.getByRole('radio', { name: 'English' }));

  await pressButton('Review');

  expect(
    await screen.findByText('Check these translations: Français'),
  ).toBeOnTheScreen();
});

it('sends a confirmed translation with the changed Japanese text', async () => {
  const writes = mockWrites('put', RECORD_PATH, HttpResponse.json(broadcast));
  await renderEditor({ broadcastId: broadcast.id });
  enterText('Text (Japanese)', '午前9時から、断水します。');

  await pressButton('They are still correct');
  await pressButton('Review');
  await pressButton('Publish changes');
  await screen.findByText('Changes published');

  expect(writes[0]?.body).toMatchObject({
    translations: broadcast.translations,
    confirmedLanguages: ['en'],
  });
});

it.each([
  [{ sizeBytes: MAX_AUDIO_BYTES + 1 }, 'Choose a file of 10 MB or less.'],
  [
    { name: 'recording.wav', mimeType: 'audio/wav' },
    "This file isn't MP3 or M4A audio.",
  ],
])('refuses the recording %o', async (overrides, expectedMessage) => {
  const { services } = await renderEditor();
  const document = buildPickedDocument(overrides);
  services.documentPicker.pickDocument.mockResolvedValue(document);

  await pressButton(/Add a recording/);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(document.name)).toBeNull();
});

it('keeps restored text when another broadcast is started', async () => {
  const services = await bootstrapApp();
  storeLocalDraft(createLocalDraft(toFormValues(broadcast, false), null));
  signInAsStaff();
  await renderRoute({ name: 'StaffBroadcastEditor' }, services);

  await pressButton('New broadcast');

  expect(screen.getByLabelText('Title (Japanese)')).toHaveDisplayValue('');
  expect(useLocalDraftStore.getState().drafts).toHaveLength(1);
});
