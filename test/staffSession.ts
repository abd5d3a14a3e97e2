import type { Schemas } from '../src/api/types';
import { useStaffSessionStore } from '../src/stores/staffSessionStore';

export const TEST_STAFF_TOKEN = 'test-session-token';

beforeEach(() => {
  useStaffSessionStore.setState(useStaffSessionStore.getInitialState());
});

/** Starts a staff session without a request. It ends with the test. */
export function signInAsStaff(role: Schemas['StaffRole'] = 'admin'): void {
  useStaffSessionStore.setState({
    status: 'signedIn',
    session: {
      token: TEST_STAFF_TOKEN,
      deviceToken: 'test-device-token',
      email: `${role}@example.com`,
      role,
    },
  });
}
