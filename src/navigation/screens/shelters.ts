import { ShelterDetailScreen } from '../../screens/shelters/ShelterDetailScreen';
import { SheltersScreen } from '../../screens/shelters/SheltersScreen';
import type { ScreenMap } from '../routes';

export const shelterScreens: ScreenMap = {
  Shelters: SheltersScreen,
  ShelterDetail: ShelterDetailScreen,
};
