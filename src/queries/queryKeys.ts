import type { Schemas } from '../api/types';

/**
 * A key starts with its audience and its resource, so that a live event can
 * invalidate by prefix. Only `public` queries are stored on the device.
 */
export const queryKeys = {
  allPublic: ['public'] as const,
  allStaff: ['staff'] as const,
  public: (resource: Schemas['Resource'], ...details: unknown[]) =>
    ['public', resource, ...details] as const,
  staff: (
    resource:
      Schemas['Resource'] | 'auditLog' | 'systemStatus' | 'templates' | 'users',
    ...details: unknown[]
  ) => ['staff', resource, ...details] as const,
};
