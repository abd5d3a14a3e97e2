import { screen, userEvent } from '@testing-library/react-native';
import { http, HttpResponse, type JsonBodyType } from 'msw';

import { buildShelter } from '../../../../test/factories/shelters';
import { buildPickedDocument } from '../../../../test/fakes';
import { getApiUrl, mockServer } from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { Schemas } from '../../../api/types';

// FlatList renders its rows from a timer, which would otherwise run outside act().
jest.useFakeTimers();

const report: Schemas['ShelterImportReport'] = {
  ignoredColumns: ['電話番号', '標高'],
  ignoredSheets: ['福祉避難所'],
  rows: [
    {
      rowNumber: 2,
      nameJa: '若葉小学校',
      action: 'update',
      shelter: buildShelter(),
      changedFields: ['lat', 'lon', 'capacity'],
      problems: [],
    },
    {
      rowNumber: 3,
      nameJa: '楢戸公園',
      action: 'skip',
      changedFields: [],
      problems: [{ code: 'missing_value', column: '緯度', value: '' }],
    },
  ],
};

function mockPreviewResponse(body: JsonBodyType, status = 200) {
  mockServer.use(
    http.post(getApiUrl('/staff/shelters/import-preview'), () =>
      HttpResponse.json(body, { status }),
    ),
  );
}

async function chooseFile(sizeBytes = 1024) {
  signInAsStaff();
  const { services } = await renderRoute({ name: 'StaffShelterImport' });
  services.documentPicker.pickDocument.mockResolvedValue(
    buildPickedDocument({ name: 'shelters.csv', sizeBytes }),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

describe('StaffShelterImportScreen', () => {
  it('names the fields that an update changes', async () => {
    mockPreviewResponse(report);

    await chooseFile();

    expect(
      await screen.findByText('Changes: Location · Capacity'),
    ).toBeOnTheScreen();
  });

  it('names the columns and sheets that were not read', async () => {
    mockPreviewResponse(report);

    await chooseFile();

    expect(await screen.findByText('電話番号 · 標高')).toBeOnTheScreen();
    expect(screen.getByText('福祉避難所')).toBeOnTheScreen();
  });

  it('filters the rows by outcome', async () => {
    mockPreviewResponse(report);
    await chooseFile();

    await userEvent.press(
      await screen.findByRole('radio', { name: 'Skipped 1' }),
    );

    expect(screen.getByText('緯度 is empty.')).toBeOnTheScreen();
    expect(screen.queryByText('若葉小学校')).toBeNull();
  });

  it('names the missing columns of a refused file', async () => {
    const errors = [
      { field: 'file', code: 'missing_columns', parameter: '緯度, 経度' },
    ];
    mockPreviewResponse({ code: 'validation_failed', errors }, 422);

    await chooseFile();

    expect(
      await screen.findByText(/These columns were not found: 緯度, 経度/),
    ).toBeOnTheScreen();
  });

  it('refuses a file over 5 MB on the device', async () => {
    await chooseFile(5 * 1024 * 1024 + 1);

    expect(
      await screen.findByText('The file is larger than 5 MB.'),
    ).toBeOnTheScreen();
  });

  it('checks the same file again on Retry', async () => {
    await chooseFile();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockPreviewResponse(report);

    await userEvent.press(retryButton);

    expect(
      await screen.findByRole('button', { name: 'Save changes (1)' }),
    ).toBeEnabled();
  });

  it('keeps the preview when saving fails', async () => {
    mockPreviewResponse(report);
    await chooseFile();

    await userEvent.press(
      await screen.findByRole('button', { name: 'Save changes (1)' }),
    );

    await screen.findByText("Can't reach the town's server");
    expect(screen.getByText('若葉小学校')).toBeOnTheScreen();
  });
});
