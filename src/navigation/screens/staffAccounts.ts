import { StaffAccountScreen } from '../../screens/staff/account/StaffAccountScreen';
import { StaffPasswordChangeScreen } from '../../screens/staff/account/StaffPasswordChangeScreen';
import { StaffPasswordResetScreen } from '../../screens/staff/account/StaffPasswordResetScreen';
import { StaffAuditLogScreen } from '../../screens/staff/auditLog/StaffAuditLogScreen';
import { StaffUserInviteScreen } from '../../screens/staff/users/StaffUserInviteScreen';
import { StaffUserScreen } from '../../screens/staff/users/StaffUserScreen';
import { StaffUsersScreen } from '../../screens/staff/users/StaffUsersScreen';
import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffUsers: undefined;
    StaffUser: { userId: string };
    StaffUserInvite: undefined;
    StaffAuditLog: undefined;
    StaffAccount: undefined;
    StaffPasswordChange: undefined;
    /** Without parameters it asks for the address; with them, for the code. */
    StaffPasswordReset: { email: string; isCodeRequested: boolean } | undefined;
  }
}

export const staffAccountScreens: ScreenMap = {
  StaffUsers: StaffUsersScreen,
  StaffUser: StaffUserScreen,
  StaffUserInvite: StaffUserInviteScreen,
  StaffAuditLog: StaffAuditLogScreen,
  StaffAccount: StaffAccountScreen,
  StaffPasswordChange: StaffPasswordChangeScreen,
  StaffPasswordReset: StaffPasswordResetScreen,
};
