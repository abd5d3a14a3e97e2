import type { Schemas } from '../../src/api/types';

export function buildStaffUser(
  overrides: Partial<Schemas['StaffUser']> = {},
): Schemas['StaffUser'] {
  return {
    uid: 'user-1',
    email: 'sato@example.com',
    role: 'editor',
    isActive: true,
    hasPassword: true,
    version: 1,
    ...overrides,
  };
}

export function buildAuditEntry(
  overrides: Partial<Schemas['AuditEntry']> = {},
): Schemas['AuditEntry'] {
  return {
    id: 'entry-1',
    occurredAt: '2026-09-01T03:00:00Z',
    actorEmail: 'sato@example.com',
    action: 'broadcast.publish',
    summary: '断水のお知らせ',
    ...overrides,
  };
}
