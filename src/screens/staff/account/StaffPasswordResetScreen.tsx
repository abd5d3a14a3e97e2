import type { ScreenProps } from '../../../navigation/routes';
import { EnterCodeStep } from './EnterCodeStep';
import { RequestCodeStep } from './RequestCodeStep';

const STEP_COUNT = 2;

/** Resets a password or accepts an invitation. Each step is its own stack entry, so Back works. */
export function StaffPasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'StaffPasswordReset'>) {
  return route.params ? (
    <EnterCodeStep
      {...route.params}
      onDone={() => navigation.pop(STEP_COUNT)}
    />
  ) : (
    <RequestCodeStep
      onContinue={params => navigation.push('StaffPasswordReset', params)}
    />
  );
}
