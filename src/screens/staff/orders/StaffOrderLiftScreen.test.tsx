import { screen } from '@testing-library/react-native';

import { buildEvacuationOrder } from '../../../../test/factories/evacuationOrders';
import { mockActiveOrders, mockPreviews } from '../../../../test/mockOrders';
import { pressButton, pressControl } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';

beforeEach(() => {
  signInAsStaff('editor');
  mockActiveOrders();
});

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

    await pressControl('checkbox', 'Narato · level 3');
    await pressControl('radio', new RegExp(label));
    await pressButton('Review');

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

it('does not retract the order that an unconfirmed retraction restored', async () => {
  mockActiveOrders(order, otherOrder);
  await renderRoute({ name: 'StaffOrderLift', params: { order } });
  await screen.findByText('Narato · level 3');
  await pressControl('radio', /Issued in error/);
  mockActiveOrders({ ...order, level: 3, broadcastId: 'restored' });

  await pressButton('Review');

  expect(
    await screen.findByText('This order is no longer in force'),
  ).toBeVisible();
});
