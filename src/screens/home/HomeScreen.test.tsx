import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildEvacuationOrder } from '../../../test/factories/evacuationOrders';
import { mockGetResponse } from '../../../test/mockServer';
import { renderRoute } from '../../../test/render';
import { getOrderAction } from '../../town/orderWording';

function getAnnouncements() {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
}

async function renderOrders(
  ...items: ReturnType<typeof buildEvacuationOrder>[]
) {
  mockGetResponse('/evacuation-orders', { revision: 1, items });
  await renderRoute({ name: 'Home' });
  await screen.findAllByText('Read the full order');
}

it("announces an order's level, districts and action", async () => {
  const order = buildEvacuationOrder();

  await renderOrders(order);

  expect(getAnnouncements()).toContain(
    `Level 4 · Landslide. Evacuation order. Honmachi. ${getOrderAction(order, 'en')}`,
  );
});

it('announces the highest level first', async () => {
  await renderOrders(
    buildEvacuationOrder({ level: 3, districtIds: ['narato'] }),
    buildEvacuationOrder({ level: 5 }),
  );

  expect(
    getAnnouncements().filter(message => message.startsWith('Level')),
  ).toEqual([
    expect.stringMatching(/^Level 5/),
    expect.stringMatching(/^Level 3/),
  ]);
});

it('announces that the orders cannot be checked', async () => {
  await renderRoute({ name: 'Home' });
  await screen.findByText("Can't check for evacuation orders");

  expect(getAnnouncements()).toContain("Can't check for evacuation orders");
});
