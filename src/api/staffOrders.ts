import type { OrderCommand } from '../orders/orderCommand';
import { apiClient } from './client';
import type { Schemas } from './types';

const ORDERS_PATH = '/staff/evacuation-orders';

const COMMAND_PATHS: Record<OrderCommand['kind'], string> = {
  issue: ORDERS_PATH,
  lower: `${ORDERS_PATH}/lower`,
  lift: `${ORDERS_PATH}/lift`,
};

export async function fetchStaffOrders() {
  const { data } =
    await apiClient.get<Schemas['StaffEvacuationOrderList']>(ORDERS_PATH);
  return data;
}

export async function previewOrderCommand({ kind, input }: OrderCommand) {
  const { data } = await apiClient.post<Schemas['OrderPreview']>(
    `${ORDERS_PATH}/preview`,
    { [kind]: input },
  );
  return data;
}

/** The server refuses the command unless its state is still at `revision`. */
export async function sendOrderCommand(
  { kind, input }: OrderCommand,
  revision: number,
  idempotencyKey: string,
) {
  const { data } = await apiClient.post<Schemas['OrderActionResult']>(
    COMMAND_PATHS[kind],
    { ...input, revision },
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
  return data;
}
