import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsContentHiddenContext } from '../../../components/common';
import type { RouteName } from '../../../navigation/routes';
import { useStaffSessionStatus } from '../../../queries/staffSession';
import { SignInForm } from './SignInForm';

const SESSIONLESS_ROUTES: RouteName[] = ['StaffSignIn', 'StaffPasswordReset'];

/** The navigator's `screenLayout`: it puts every staff screen behind a session. */
export function renderScreenLayout({
  route,
  children,
}: {
  route: { name: RouteName };
  children: ReactElement;
}): ReactElement {
  const requiresSession =
    route.name.startsWith('Staff') && !SESSIONLESS_ROUTES.includes(route.name);
  return requiresSession ? (
    <StaffSessionGate>{children}</StaffSessionGate>
  ) : (
    children
  );
}

/**
 * When the session expires, the screen stays mounted behind the sign-in form,
 * so whatever was entered is still there afterwards.
 */
function StaffSessionGate({ children }: PropsWithChildren) {
  const status = useStaffSessionStatus();
  const isFocused = useIsFocused();
  const isExpired = status === 'expired';

  return (
    <>
      {(status === 'signedIn' || isExpired) && (
        <View style={isExpired ? styles.hidden : styles.fill}>
          <IsContentHiddenContext value={isExpired}>
            {children}
          </IsContentHiddenContext>
        </View>
      )}
      {(status === 'signedOut' || isExpired) && isFocused && <SignInForm />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
