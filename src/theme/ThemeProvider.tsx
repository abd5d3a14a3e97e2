import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '../stores/settingsStore';
import { darkTheme, lightTheme, ThemeContext } from './theme';

/** Provides the theme that the appearance setting selects. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useSettingsStore(state => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}
