export function createDeviceWidgetBridge() {
  return {};
}
