import { HazardMapsScreen } from '../../screens/hazardMaps/HazardMapsScreen';
import { HazardMapViewerScreen } from '../../screens/hazardMaps/HazardMapViewerScreen';
import type { ScreenMap } from '../routes';

export const hazardMapScreens: ScreenMap = {
  HazardMaps: HazardMapsScreen,
  HazardMapViewer: HazardMapViewerScreen,
};
