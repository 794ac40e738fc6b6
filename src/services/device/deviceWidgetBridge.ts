import { NativeModules, Platform } from 'react-native';
import type { WidgetBridge } from '../widgetBridge';
import { createAndroidWidgetBridge } from './androidWidgetBridge';

const iosWidgetBridge: WidgetBridge = {
  // Implemented in ios/Divo/WidgetSnapshotModule.swift.
  writeSnapshot: snapshotText => NativeModules.WidgetSnapshotModule.writeSnapshot(snapshotText),
  hasWidgetsToDraw: async () => false,
  async drawWidgets() {},
  registerUpdateHandler() {},
};

export function createDeviceWidgetBridge(): WidgetBridge {
  return Platform.OS === 'android' ? createAndroidWidgetBridge() : iosWidgetBridge;
}
