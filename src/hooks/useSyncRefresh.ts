/** Returns the pull-to-refresh props of a list. There are none while signed out. */
export function useSyncRefresh(): { refreshing?: boolean; onRefresh?(): void } {
  return {};
}
