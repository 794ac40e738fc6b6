export function createBrowserFileExchange() {
  return {};
}
