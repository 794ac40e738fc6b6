import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createTapFilter, TapFilterContext } from '../components/tapFilter';
import { AppNavigation } from '../navigation/AppNavigation';
import type { AppRuntime } from '../runtime/createAppRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadGate } from './LoadGate';
import { ReducedMotionProvider } from './ReducedMotionProvider';
import { ThemeProvider } from './ThemeProvider';
import { Toast } from './Toast';

export function App({ runtime }: { runtime: AppRuntime }) {
  const [tapFilter] = useState(createTapFilter);
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ReducedMotionProvider>
              <TapFilterContext value={tapFilter}>
                <LoadGate>
                  <ErrorBoundary>
                    <AppNavigation />
                    <Toast />
                  </ErrorBoundary>
                </LoadGate>
              </TapFilterContext>
            </ReducedMotionProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
