import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { TranslatorContext } from '../i18n/useTranslator';
import { AppNavigation } from '../navigation/AppNavigation';
import type { AppRuntime } from '../runtime/createAppRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadGate } from './LoadGate';
import { ThemeProvider } from './ThemeProvider';
import { Toast } from './Toast';

export function App({ runtime }: { runtime: AppRuntime }) {
  const translator = useStore(runtime.settingsStore, runtime.getTranslator);
  return (
    <RuntimeContext value={runtime}>
      <TranslatorContext value={translator}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <LoadGate>
                <ErrorBoundary>
                  <AppNavigation />
                  <Toast />
                </ErrorBoundary>
              </LoadGate>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </TranslatorContext>
    </RuntimeContext>
  );
}
