import { AppearanceScreen } from '../../screens/settings/AppearanceScreen';
import { LanguageScreen } from '../../screens/settings/LanguageScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { ScreenMap } from '../routes';

export const settingsScreens: ScreenMap = {
  Settings: SettingsScreen,
  Language: LanguageScreen,
  Appearance: AppearanceScreen,
};
