import { AppearanceScreen } from '../../screens/settings/AppearanceScreen';
import { LanguageScreen } from '../../screens/settings/LanguageScreen';
import { LicencesScreen } from '../../screens/settings/LicencesScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../routes';

export const settingsScreens: ScreenMap = {
  Settings: SettingsScreen,
  Language: LanguageScreen,
  Appearance: AppearanceScreen,
  Privacy: PrivacyScreen,
  Licences: LicencesScreen,
};
