import { MyDistrictScreen } from '../../screens/settings/MyDistrictScreen';
import type { ScreenMap } from '../routes';

export const orderScreens: ScreenMap = { MyDistrict: MyDistrictScreen };
