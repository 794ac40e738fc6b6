export function createFakeBackgroundScheduler() {
  return {};
}
