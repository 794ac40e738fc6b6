import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { useRuntime } from '../runtime/RuntimeContext';
import { ColorSchemeContext } from '../theme/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appState, display } = useRuntime().services;
  const preference = useSetting('theme');
  useEffect(() => {
    display.setTheme(preference);
    // iOS applies the theme to existing windows only, and a launch for a background fetch has none.
    return appState.subscribe(isForeground => {
      if (isForeground) {
        display.setTheme(preference);
      }
    });
  }, [appState, display, preference]);

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
