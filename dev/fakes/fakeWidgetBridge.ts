export function createFakeWidgetBridge() {
  return {};
}
