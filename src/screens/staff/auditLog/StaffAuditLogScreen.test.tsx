import { screen } from '@testing-library/react-native';

import { buildAuditEntry } from '../../../../test/factories/staffAccounts';
import { mockGetResponse } from '../../../../test/mockServer';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';

// FlatList renders its rows from a timer, which would otherwise run outside act().
jest.useFakeTimers();

async function renderEntries(...items: object[]) {
  mockGetResponse('/staff/audit-log', { items, nextCursor: null });
  signInAsStaff();
  await renderRoute({ name: 'StaffAuditLog' });
}

describe('StaffAuditLogScreen', () => {
  it('translates the action', async () => {
    await renderEntries(buildAuditEntry({ action: 'shelter.set_occupancy' }));

    expect(
      await screen.findByText('Shelter occupancy updated'),
    ).toBeOnTheScreen();
  });

  it("shows a newer server's action by its name", async () => {
    await renderEntries({ ...buildAuditEntry(), action: 'siren.test' });

    expect(
      await screen.findByText('Other action (siren.test)'),
    ).toBeOnTheScreen();
  });

  it('attributes an entry without an actor to the command line', async () => {
    await renderEntries(buildAuditEntry({ actorEmail: '' }));

    expect(await screen.findByText(/Server command line/)).toBeOnTheScreen();
  });

  it('starts a heading at midnight in Japan', async () => {
    await renderEntries(
      buildAuditEntry({ id: '3', occurredAt: '2026-09-01T15:00:00Z' }),
      buildAuditEntry({ id: '2', occurredAt: '2026-09-01T14:59:00Z' }),
      buildAuditEntry({ id: '1', occurredAt: '2026-09-01T01:00:00Z' }),
    );

    expect(await screen.findAllByRole('heading', { name: /Sep/ })).toHaveLength(
      2,
    );
  });
});
