import { screen, userEvent, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import {
  getApiUrl,
  mockGetResponse,
  mockServer,
} from '../../../../test/mockServer';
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

/** Returns the request bodies. */
function mockRendering(): unknown[] {
  const bodies: unknown[] = [];
  mockServer.use(
    http.post(
      getApiUrl(`${TEMPLATES_PATH}/waterOutage/render`),
      async ({ request }) => {
        bodies.push(await request.json());
        return HttpResponse.json({
          titleJa: '断水のお知らせ',
          bodyJa: '断水します。',
          category: 'general',
          translations: {},
        });
      },
    ),
  );
  return bodies;
}

async function press(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function selectHour(fieldTitle: string, hour: string) {
  const field = within(await screen.findByLabelText(fieldTitle));
  await userEvent.press(field.getByText('Time'));
  await press('radio', hour);
  await press('button', 'Done');
}

beforeEach(() => signInAsStaff('editor'));

describe('StaffTemplatesScreen', () => {
  it('opens the form of the selected template', async () => {
    mockGetResponse(TEMPLATES_PATH, {
      items: [buildTemplate(['districtIds'])],
    });
    await renderRoute({ name: 'StaffTemplates' });

    await press('button', 'Water outage');

    expect(
      await screen.findByRole('checkbox', { name: 'Whole town' }),
    ).toBeVisible();
  });
});

describe('StaffTemplateFormScreen', () => {
  it('names each missing argument', async () => {
    await renderForm(['districtIds', 'shelterIds', 'startsAt']);

    await press('button', 'Create the text');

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

    await press('button', 'Create the text');

    expect(
      await screen.findByText('The end must be after the start.'),
    ).toBeVisible();
  });

  it('sends the chosen time as Japan time', async () => {
    const bodies = mockRendering();
    await renderForm(['startsAt']);
    await selectHour('Date and time', '2');

    await press('button', 'Create the text');

    await screen.findByDisplayValue('断水のお知らせ');
    expect(bodies).toEqual([
      { startsAt: expect.stringMatching(/T17:00:00\.000Z$/) as string },
    ]);
  });

  it('keeps the choices when the server cannot be reached', async () => {
    await renderForm(['districtIds']);
    await press('checkbox', 'Narato');

    await press('button', 'Create the text');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Narato' })).toBeChecked();
  });
});
