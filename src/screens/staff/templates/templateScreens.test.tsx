import { screen, userEvent, within } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { mockGetResponse } from '../../../../test/mockServer';
import { mockWrites } from '../../../../test/mockWrites';
import { pressButton, pressControl } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { BroadcastTemplate } from '../../../api/broadcastTemplates';

const TEMPLATES_PATH = '/staff/broadcast-templates';

function buildTemplate(
  parameters: BroadcastTemplate['parameters'],
): BroadcastTemplate {
  return {
    id: 'waterOutage',
    category: 'general',
    names: { en: 'Water outage' },
    parameters,
  };
}

function renderForm(parameters: BroadcastTemplate['parameters']) {
  return renderRoute({
    name: 'StaffTemplateForm',
    params: { template: buildTemplate(parameters) },
  });
}

function mockRendering() {
  return mockWrites(
    'post',
    `${TEMPLATES_PATH}/waterOutage/render`,
    HttpResponse.json({
      titleJa: '断水のお知らせ',
      bodyJa: '断水します。',
      category: 'general',
      translations: {},
    }),
  );
}

async function selectHour(fieldTitle: string, hour: string) {
  const field = within(await screen.findByLabelText(fieldTitle));
  await userEvent.press(field.getByText('Time'));
  await pressControl('radio', hour);
  await pressButton('Done');
}

beforeEach(() => signInAsStaff('editor'));

describe('StaffTemplatesScreen', () => {
  it('opens the form of the selected template', async () => {
    mockGetResponse(TEMPLATES_PATH, {
      items: [buildTemplate(['districtIds'])],
    });
    await renderRoute({ name: 'StaffTemplates' });

    await pressButton('Water outage');

    expect(
      await screen.findByRole('checkbox', { name: 'Whole town' }),
    ).toBeVisible();
  });
});

describe('StaffTemplateFormScreen', () => {
  it('names each missing argument', async () => {
    await renderForm(['districtIds', 'shelterIds', 'startsAt']);

    await pressButton('Create the text');

    expect(
      await screen.findByText('Choose at least one district.'),
    ).toBeVisible();
    expect(screen.getByText('Choose at least one shelter.')).toBeVisible();
    expect(screen.getByText('Choose a time.')).toBeVisible();
  });

  it('rejects an end that is before the start', async () => {
    await renderForm(['startsAt', 'endsAt']);
    await selectHour('Start', '13');
    await selectHour('End', '9');

    await pressButton('Create the text');

    expect(
      await screen.findByText('The end must be after the start.'),
    ).toBeVisible();
  });

  it('sends the chosen time as Japan time', async () => {
    const writes = mockRendering();
    await renderForm(['startsAt']);
    await selectHour('Date and time', '2');

    await pressButton('Create the text');

    await screen.findByDisplayValue('断水のお知らせ');
    expect(writes.map(({ body }) => body)).toEqual([
      { startsAt: expect.stringMatching(/T17:00:00\.000Z$/) as string },
    ]);
  });

  it('keeps the choices when the server cannot be reached', async () => {
    await renderForm(['districtIds']);
    await pressControl('checkbox', 'Narato');

    await pressButton('Create the text');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Narato' })).toBeChecked();
  });
});
