// Stand-ins for the native halves of react-native-android-widget and react-native-background-fetch.
// Import this module first, because both libraries read the platform and their native module on import.
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

const headlessTaskProviders = new Map();

export const nativeState = {
  /** Each has the library's `WidgetInfo` in `info`, and every light and dark pair drawn in `drawings`. */
  widgets: [],
  alarmsByTaskId: new Map(),
  /** The calls to `configure` and `finish`, in order. */
  fetchCalls: [],
};

export function resetNativeState() {
  Object.assign(nativeState, { widgets: [], alarmsByTaskId: new Map(), fetchCalls: [] });
  Platform.OS = 'android';
  AppState.currentState = 'background';
}

export function runHeadlessTask(taskKey, data) {
  return headlessTaskProviders.get(taskKey)()(data);
}

resetNativeState();

AppRegistry.registerHeadlessTask = (taskKey, provider) => headlessTaskProviders.set(taskKey, provider);

NativeModules.AndroidWidget = {
  getWidgetInfo: async widgetName =>
    nativeState.widgets.map(({ info }) => info).filter(info => info.widgetName === widgetName),
  drawWidgetById: (drawing, _, widgetId) => nativeState.widgets[widgetId].drawings.push(drawing),
};

NativeModules.RNBackgroundFetch = {
  addListener() {},
  removeListeners() {},
  configure: async () => nativeState.fetchCalls.push('configure'),
  scheduleTask: async config =>
    nativeState.alarmsByTaskId.set(config.taskId, { ...config, fireAtMs: Date.now() + config.delay }),
  finish(taskId) {
    nativeState.fetchCalls.push(`finish ${taskId}`);
    nativeState.alarmsByTaskId.delete(taskId);
  },
};
