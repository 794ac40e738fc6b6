import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppNavigation } from '../navigation/AppNavigation';
import type { AppRuntime } from '../runtime/createAppRuntime';
import { RuntimeContext } from '../runtime/RuntimeContext';
import { ErrorBoundary } from './ErrorBoundary';
import { LoadGate } from './LoadGate';
import { ThemeProvider } from './ThemeProvider';
import { Toast } from './Toast';

export function App({ runtime }: { runtime: AppRuntime }) {
  return (
    <RuntimeContext value={runtime}>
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
    </RuntimeContext>
  );
}
