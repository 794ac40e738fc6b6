export function createDeviceFileExchange() {
  return {};
}
