import { StaffHazardMapsScreen } from '../../screens/staff/hazardMaps/StaffHazardMapsScreen';
import { StaffShelterImportScreen } from '../../screens/staff/shelterImport/StaffShelterImportScreen';
import { StaffShelterEditorScreen } from '../../screens/staff/shelters/StaffShelterEditorScreen';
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
  StaffShelterEditor: StaffShelterEditorScreen,
  StaffShelterImport: StaffShelterImportScreen,
  StaffHazardMaps: StaffHazardMapsScreen,
};
