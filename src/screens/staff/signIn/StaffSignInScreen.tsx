import { useEffect } from 'react';

import type { ScreenProps } from '../../../navigation/routes';
import { useStaffSessionStatus } from '../../../queries/staffSession';
import { SignInForm } from './SignInForm';

/** The way into the staff area. With a session it leads straight to the console. */
export function StaffSignInScreen({ navigation }: ScreenProps<'StaffSignIn'>) {
  const status = useStaffSessionStatus();

  useEffect(() => {
    if (status === 'signedIn') {
      navigation.replace('StaffConsole');
    }
  }, [status, navigation]);

  return status === 'signedOut' || status === 'expired' ? <SignInForm /> : null;
}
