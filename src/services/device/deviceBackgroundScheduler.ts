export function createDeviceBackgroundScheduler() {
  return {};
}
