import type { Schemas } from '../../api/types';
import { StaffBroadcastScreen } from '../../screens/staff/broadcasts/StaffBroadcastScreen';
import { StaffBroadcastsScreen } from '../../screens/staff/broadcasts/StaffBroadcastsScreen';
import { StaffConsoleScreen } from '../../screens/staff/console/StaffConsoleScreen';
import { StaffBroadcastEditorScreen } from '../../screens/staff/broadcastEditor/StaffBroadcastEditorScreen';
import { StaffBroadcastReviewScreen } from '../../screens/staff/broadcastEditor/StaffBroadcastReviewScreen';
import { StaffSignInScreen } from '../../screens/staff/signIn/StaffSignInScreen';
import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffSignIn: undefined;
    StaffConsole: undefined;
    StaffBroadcasts: undefined;
    StaffBroadcast: { broadcastId: string };
    /** Edits a record, starts from a template's `content`, or resumes a local draft. */
    StaffBroadcastEditor:
      | {
          broadcastId?: string;
          content?: Schemas['BroadcastContent'];
          localDraftId?: string;
          /** Starts a new broadcast even though one is unsent. */
          isBlank?: boolean;
        }
      | undefined;
    StaffBroadcastReview: { localDraftId: string };
  }
}

export const staffScreens: ScreenMap = {
  StaffSignIn: StaffSignInScreen,
  StaffConsole: StaffConsoleScreen,
  StaffBroadcasts: StaffBroadcastsScreen,
  StaffBroadcast: StaffBroadcastScreen,
  StaffBroadcastEditor: StaffBroadcastEditorScreen,
  StaffBroadcastReview: StaffBroadcastReviewScreen,
};
