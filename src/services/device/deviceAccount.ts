export function createDeviceAccountServices() {
  return null;
}
