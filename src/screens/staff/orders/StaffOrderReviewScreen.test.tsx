import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import {
  mockActiveOrders,
  mockPreviews,
  ORDERS_PATH,
} from '../../../../test/mockOrders';
import { buildProblemResponse, mockWrites } from '../../../../test/mockWrites';
import { pressButton, pressControl } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import { queryClient } from '../../../queries/queryClient';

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

/** Answers with `failures` in turn and then succeeds. Returns the requests. */
function mockIssuing(...failures: Response[]) {
  return mockWrites(
    'post',
    ORDERS_PATH,
    ...failures,
    HttpResponse.json({}, { status: 201 }),
  );
}

beforeEach(() => {
  signInAsStaff('editor');
  mockActiveOrders();
});

it('shows the notification and the broadcast in the selected language', async () => {
  mockPreviews();
  await renderRoute(REVIEW_ROUTE);

  await pressControl('radio', 'Tagalog');

  expect(screen.getByText('Notification tl 1')).toBeVisible();
  expect(screen.getByText('Broadcast tl 1')).toBeVisible();
});

it('sends the reviewed revision even after a live update', async () => {
  mockPreviews();
  const requests = mockIssuing();
  await renderRoute(REVIEW_ROUTE);
  await screen.findByText('Broadcast en 1');

  void queryClient.invalidateQueries();
  await pressButton(SEND_LABEL);

  await screen.findByText('Order issued');
  expect(requests).toMatchObject([{ body: { revision: 1 } }]);
});

it('retries a request without a response under the same idempotency key', async () => {
  mockPreviews();
  const requests = mockIssuing(HttpResponse.error());
  await renderRoute(REVIEW_ROUTE);
  await pressButton(SEND_LABEL);
  await screen.findByText('Sending was not confirmed');

  await pressButton('Retry');

  await screen.findByText('Order issued');
  expect(requests).toEqual([requests[0], requests[0]]);
  expect(requests[0]?.idempotencyKey).toEqual(expect.any(String));
});

it('shows the new text after a conflict and does not send it by itself', async () => {
  mockPreviews();
  const requests = mockIssuing(buildProblemResponse(409, 'version_conflict'));
  await renderRoute(REVIEW_ROUTE);

  await pressButton(SEND_LABEL);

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

it('does not say that nothing was sent when the retry of an unconfirmed send is refused', async () => {
  mockPreviews();
  mockIssuing(
    HttpResponse.error(),
    buildProblemResponse(429, 'too_many_attempts'),
  );
  await renderRoute(REVIEW_ROUTE);
  await pressButton(SEND_LABEL);

  await pressButton('Retry');

  await screen.findByText(/Too many attempts/);
  expect(screen.getByText('Sending was not confirmed')).toBeVisible();
});
