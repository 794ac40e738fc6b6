import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createTapFilter, TapFilterContext } from '../components/tapFilter';
import { TranslatorContext } from '../i18n/useTranslator';
import { AppNavigation } from '../navigation/AppNavigation';
import type { AppRuntime } from '../runtime/createAppRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadGate } from './LoadGate';
import { ReducedMotionProvider } from './ReducedMotionProvider';
import { ThemeProvider } from './ThemeProvider';
import { Toast } from './Toast';

export function App({ runtime }: { runtime: AppRuntime }) {
  const translator = useStore(runtime.settingsStore, runtime.getTranslator);
  const [tapFilter] = useState(createTapFilter);
  return (
    <RuntimeContext value={runtime}>
      <TranslatorContext value={translator}>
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
      </TranslatorContext>
    </RuntimeContext>
  );
}
