import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useSettings';
import { useRuntime } from '../runtime/RuntimeContext';
import { ColorSchemeContext } from '../theme/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { display } = useRuntime().services;
  const preference = useSetting('theme');
  useEffect(() => display.setTheme(preference), [display, preference]);

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
