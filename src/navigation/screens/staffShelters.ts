import { StaffHazardMapsScreen } from '../../screens/staff/hazardMaps/StaffHazardMapsScreen';
import { ShelterImportScreen } from '../../screens/staff/shelterImport/ShelterImportScreen';
import { ShelterEditorScreen } from '../../screens/staff/shelters/ShelterEditorScreen';
import { StaffSheltersScreen } from '../../screens/staff/shelters/StaffSheltersScreen';
import type { ScreenMap } from '../routes';

declare module '../routes' {
  interface RouteParams {
    StaffShelters: undefined;
    StaffShelterEditor: { shelterId: string } | undefined;
    StaffShelterImport: undefined;
    StaffHazardMaps: undefined;
  }
}

export const staffShelterScreens: ScreenMap = {
  StaffShelters: StaffSheltersScreen,
  StaffShelterEditor: ShelterEditorScreen,
  StaffShelterImport: ShelterImportScreen,
  StaffHazardMaps: StaffHazardMapsScreen,
};
