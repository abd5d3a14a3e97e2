import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { buildEvacuationOrder } from '../../../../test/factories/evacuationOrders';
import {
  getApiUrl,
  mockGetResponse,
  mockServer,
} from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import type { EvacuationOrder } from '../../../api/evacuationOrders';
import { languages } from '../../../i18n/languages';
import { queryClient } from '../../../queries/queryClient';

const ORDERS_PATH = '/staff/evacuation-orders';
const SEND_LABEL = 'Issue level 4 order';
const REVIEW_ROUTE = {
  name: 'StaffOrderReview',
  params: {
    command: {
      kind: 'issue',
      input: {
        level: 4,
        hazard: 'flood',
        districtIds: ['narato'],
        shelterIds: [],
      },
    },
  },
};

function mockActiveOrders(...orders: EvacuationOrder[]) {
  mockGetResponse(ORDERS_PATH, {
    revision: 1,
    items: orders.map(order => ({ ...order, sentDeviceCount: 3940 })),
  });
}

/** Answers the nth preview with revision n, and returns the request bodies. */
function mockPreviews(): unknown[] {
  const bodies: unknown[] = [];
  mockServer.use(
    http.post(getApiUrl(`${ORDERS_PATH}/preview`), async ({ request }) => {
      const revision = bodies.push(await request.json());
      const buildTexts = (kind: string) =>
        Object.fromEntries(
          languages.map(language => [
            language,
            { title: 'Title', body: `${kind} ${language} ${revision}` },
          ]),
        );
      return HttpResponse.json({
        revision,
        broadcasts: buildTexts('Broadcast'),
        notifications: buildTexts('Notification'),
      });
    }),
  );
  return bodies;
}

/** Answers with `failures` in turn and then succeeds. Returns the requests. */
function mockIssuing(...failures: Response[]) {
  const requests: { key: string | null; body: unknown }[] = [];
  mockServer.use(
    http.post(getApiUrl(ORDERS_PATH), async ({ request }) => {
      requests.push({
        key: request.headers.get('Idempotency-Key'),
        body: await request.json(),
      });
      return failures.shift() ?? HttpResponse.json({}, { status: 201 });
    }),
  );
  return requests;
}

async function press(role: string, name: string | RegExp) {
  await userEvent.press(
    await screen.findByRole(
      role,
      { name, disabled: false },
      { timeout: 10_000 },
    ),
  );
}

beforeEach(() => {
  signInAsStaff('editor');
  mockActiveOrders();
});

describe('ActiveOrdersSection', () => {
  it('shows an order with its districts and delivery count', async () => {
    mockActiveOrders(
      buildEvacuationOrder({ districtIds: ['honmachi', 'narato'] }),
    );

    await renderRoute({ name: 'StaffConsole' });

    expect(await screen.findByText('Honmachi, Narato')).toBeVisible();
    expect(screen.getByText('Sent to 3,940 connected phones')).toBeVisible();
  });

  it('stops saying that no order is in force once a refresh fails', async () => {
    await renderRoute({ name: 'StaffConsole' });
    await screen.findByText('No orders in force');
    mockGetResponse(ORDERS_PATH, {}, { status: 503 });

    void queryClient.invalidateQueries();

    await waitFor(() =>
      expect(screen.queryByText('No orders in force')).toBeNull(),
    );
  });

  it('offers no level change for an earthquake order', async () => {
    mockActiveOrders(buildEvacuationOrder({ hazard: 'earthquake' }));

    await renderRoute({ name: 'StaffConsole' });

    await screen.findByRole('button', { name: /^Lift:/ });
    expect(screen.queryByRole('button', { name: /^Change:/ })).toBeNull();
  });
});

describe('StaffOrderEditorScreen', () => {
  it('names each missing choice', async () => {
    await renderRoute({ name: 'StaffOrderEditor' });

    await press('button', 'Review');

    expect(await screen.findByText('Choose a level.')).toBeVisible();
    expect(screen.getByText('Choose a hazard.')).toBeVisible();
    expect(screen.getByText('Choose at least one district.')).toBeVisible();
  });

  it('offers only the shelters that suit the hazard', async () => {
    await renderRoute({ name: 'StaffOrderEditor' });

    await press('radio', 'Landslide');

    expect(screen.getByText('Yuzukizawa Community Center')).toBeVisible();
    expect(screen.queryByText('Yuzukizawa Meeting Hall')).toBeNull();
    expect(screen.queryByText('Wakaba Town Hall')).toBeNull();
  });

  it('does not open a shelter that was chosen for another hazard', async () => {
    const previews = mockPreviews();
    await renderRoute({ name: 'StaffOrderEditor' });
    await press('radio', /Alert level 4/);
    await press('checkbox', 'Narato');
    await press('radio', 'Flood');
    await press('checkbox', /Yuzukizawa Meeting Hall/);

    await press('radio', 'Landslide');
    await press('button', 'Review');

    await screen.findByText('Complete in all 10 languages');
    expect(previews).toEqual([
      {
        issue: {
          level: 4,
          hazard: 'landslide',
          districtIds: ['narato'],
          shelterIds: [],
        },
      },
    ]);
  });

  it('allows only level 4 for an earthquake', async () => {
    await renderRoute({ name: 'StaffOrderEditor' });
    await press('radio', /Alert level 5/);

    await press('radio', 'Earthquake');

    expect(screen.getByRole('radio', { name: /Alert level 4/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /Alert level 5/ })).toBeDisabled();
  });

  it('says which districts keep their higher level', async () => {
    mockActiveOrders(
      buildEvacuationOrder({ level: 5, districtIds: ['narato'] }),
    );
    await renderRoute({ name: 'StaffOrderEditor' });

    await press('radio', /Alert level 3/);
    await press('radio', 'Landslide');
    await press('checkbox', 'Whole town');

    expect(await screen.findByText(/so unchanged: Narato$/)).toBeVisible();
  });

  it.each([
    [3, 'lower'],
    [5, 'issue'],
  ])('changes level 4 to %i with a command to %s', async (level, kind) => {
    const previews = mockPreviews();
    await renderRoute({
      name: 'StaffOrderEditor',
      params: { order: buildEvacuationOrder() },
    });

    await press('radio', new RegExp(`Alert level ${level}`));
    await press('button', 'Review');

    await screen.findByText('Complete in all 10 languages');
    expect(previews).toMatchObject([
      { [kind]: { level, districtIds: ['honmachi'] } },
    ]);
  });
});

describe('StaffOrderLiftScreen', () => {
  const order = buildEvacuationOrder();
  const otherOrder = buildEvacuationOrder({
    level: 3,
    districtIds: ['narato'],
    broadcastId: 'other',
  });

  it.each([
    ['The danger has passed', 'ended', ['honmachi', 'narato']],
    ['Issued in error', 'issuedInError', ['honmachi']],
  ])(
    'with the reason "%s" (%s) covers %j',
    async (label, reason, districtIds) => {
      mockActiveOrders(order, otherOrder);
      const previews = mockPreviews();
      await renderRoute({ name: 'StaffOrderLift', params: { order } });

      await press('checkbox', 'Narato · level 3');
      await press('radio', new RegExp(label));
      await press('button', 'Review');

      await screen.findByText('Complete in all 10 languages');
      expect(previews).toEqual([
        { lift: { hazard: 'landslide', reason, districtIds } },
      ]);
    },
  );

  it('says when the order has ended in the meantime', async () => {
    await renderRoute({ name: 'StaffOrderLift', params: { order } });

    expect(
      await screen.findByText('This order is no longer in force'),
    ).toBeVisible();
  });
});

describe('StaffOrderReviewScreen', () => {
  it('shows the notification and the broadcast in the selected language', async () => {
    mockPreviews();
    await renderRoute(REVIEW_ROUTE);

    await press('radio', 'Tagalog');

    expect(screen.getByText('Notification tl 1')).toBeVisible();
    expect(screen.getByText('Broadcast tl 1')).toBeVisible();
  });

  it('sends the reviewed revision even after a live update', async () => {
    mockPreviews();
    const requests = mockIssuing();
    await renderRoute(REVIEW_ROUTE);
    await screen.findByText('Broadcast en 1');

    void queryClient.invalidateQueries();
    await press('button', SEND_LABEL);

    await screen.findByText('Order issued');
    expect(requests).toMatchObject([{ body: { revision: 1 } }]);
  });

  it('retries a request without a response under the same idempotency key', async () => {
    mockPreviews();
    const requests = mockIssuing(HttpResponse.error());
    await renderRoute(REVIEW_ROUTE);
    await press('button', SEND_LABEL);
    await screen.findByText('Sending was not confirmed');

    await press('button', 'Retry');

    await screen.findByText('Order issued');
    expect(requests).toEqual([requests[0], requests[0]]);
    expect(requests[0]?.key).toEqual(expect.any(String));
  });

  it('shows the new text after a conflict and does not send it by itself', async () => {
    mockPreviews();
    const requests = mockIssuing(
      HttpResponse.json({ code: 'version_conflict' }, { status: 409 }),
    );
    await renderRoute(REVIEW_ROUTE);

    await press('button', SEND_LABEL);

    expect(await screen.findByText('Broadcast en 2')).toBeVisible();
    expect(
      screen.getByText(/The orders changed while you were reviewing/),
    ).toBeVisible();
    expect(requests).toHaveLength(1);
  });

  it('cannot send without a preview', async () => {
    await renderRoute(REVIEW_ROUTE);

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.queryByRole('button', { name: SEND_LABEL })).toBeNull();
  });
});
