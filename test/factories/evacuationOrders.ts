import type { EvacuationOrder } from '../../src/api/evacuationOrders';

export function buildEvacuationOrder(
  overrides: Partial<EvacuationOrder> = {},
): EvacuationOrder {
  return {
    level: 4,
    hazard: 'landslide',
    districtIds: ['honmachi'],
    issuedAt: '2026-10-10T17:02:00Z',
    broadcastId: '5b0c7f0e-3c1d-4a57-9a55-0d1f6f1c2a01',
    ...overrides,
  };
}
