import { screen, waitFor } from '@testing-library/react-native';

import { buildEvacuationOrder } from '../../../../test/factories/evacuationOrders';
import { mockActiveOrders, ORDERS_PATH } from '../../../../test/mockOrders';
import { mockGetResponse } from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';
import { queryClient } from '../../../queries/queryClient';

beforeEach(() => {
  signInAsStaff('editor');
  mockActiveOrders();
});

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
    expect(screen.queryByText('No orders in force')).not.toBeOnTheScreen(),
  );
});

it('offers no level change for an earthquake order', async () => {
  mockActiveOrders(buildEvacuationOrder({ hazard: 'earthquake' }));

  await renderRoute({ name: 'StaffConsole' });

  await screen.findByRole('button', { name: /^Lift:/ });
  expect(screen.queryByRole('button', { name: /^Change:/ })).toBeNull();
});
