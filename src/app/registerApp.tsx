import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import type { AppRuntime } from '../runtime/createAppRuntime';
import { registerBackgroundTasks } from '../runtime/backgroundTasks';
import { App } from './App';

/** Registers the UI and the headless tasks, which share one runtime. */
export function registerApp(runtime: AppRuntime): void {
  function Root() {
    return <App runtime={runtime} />;
  }
  AppRegistry.registerComponent(appName, () => Root);
  registerBackgroundTasks(runtime);
}
