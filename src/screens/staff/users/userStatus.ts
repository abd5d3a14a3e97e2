import type { StaffUser } from '../../../api/staffAccounts';
import type { Tone } from '../../../theme';

export const userStatuses = ['active', 'invited', 'deactivated'] as const;

type UserStatus = (typeof userStatuses)[number];

export const statusTones: Record<UserStatus, Tone> = {
  active: 'success',
  invited: 'caution',
  deactivated: 'neutral',
};

export function getUserStatus(user: StaffUser): UserStatus {
  if (!user.isActive) {
    return 'deactivated';
  }
  return user.hasPassword ? 'active' : 'invited';
}
