import { BroadcastDetailScreen } from '../../screens/broadcasts/BroadcastDetailScreen';
import { BroadcastListScreen } from '../../screens/broadcasts/BroadcastListScreen';
import type { ScreenMap } from '../routes';

export const broadcastScreens: ScreenMap = {
  BroadcastList: BroadcastListScreen,
  BroadcastDetail: BroadcastDetailScreen,
};
