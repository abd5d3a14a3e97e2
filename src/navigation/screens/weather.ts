import { AlertLevelsScreen } from '../../screens/weather/AlertLevelsScreen';
import { WeatherScreen } from '../../screens/weather/WeatherScreen';
import type { ScreenMap } from '../routes';

export const weatherScreens: ScreenMap = {
  Weather: WeatherScreen,
  AlertLevels: AlertLevelsScreen,
};
