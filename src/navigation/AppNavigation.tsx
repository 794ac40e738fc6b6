import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { OpenOverlaysContext } from '../components/organisms/OpenOverlaysContext';
import { useSetting } from '../hooks/useSettings';
import { useTheme } from '../theme/useTheme';
import type { RootStackParamList } from '../types/routes';
import { RootStack } from './RootStack';
import { useLinkNavigation } from './useLinkNavigation';

export function AppNavigation() {
  const { colors, colorScheme } = useTheme();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const [isReady, setIsReady] = useState(false);
  const [openOverlays] = useState(() => new Set<() => void>());
  useLinkNavigation(navigation, openOverlays, isReady && hasCompletedOnboarding);

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer ref={navigation} theme={theme} onReady={() => setIsReady(true)}>
      <OpenOverlaysContext value={openOverlays}>
        <RootStack hasCompletedOnboarding={hasCompletedOnboarding} />
      </OpenOverlaysContext>
    </NavigationContainer>
  );
}
