import { CommonActions, useNavigation } from '@react-navigation/native';

import type { RouteName } from '../../../navigation/routes';

const RETURN_ROUTES: string[] = [
  'Home',
  'StaffConsole',
  'StaffBroadcasts',
] satisfies RouteName[];

/**
 * Replaces the template, editor and review screens with a broadcast's record,
 * so that Back cannot return to text that was already sent. It does nothing if
 * the editor was closed while the request was pending.
 */
export function useOpenRecord() {
  const navigation = useNavigation();

  return (broadcastId: string) => {
    const routes = navigation.getState()?.routes ?? [];
    if (!routes.some(({ name }) => name === 'StaffBroadcastEditor')) {
      return;
    }
    const returnIndex = routes
      .map(({ name }) => RETURN_ROUTES.includes(name))
      .lastIndexOf(true);
    navigation.dispatch(
      CommonActions.reset({
        index: returnIndex + 1,
        routes: [
          ...routes
            .slice(0, returnIndex + 1)
            .map(({ key, name, params }) => ({ key, name, params })),
          { name: 'StaffBroadcast', params: { broadcastId } },
        ],
      }),
    );
  };
}
