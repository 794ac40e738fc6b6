import type { WidgetContent } from '../../src/features/widgets/widgetSnapshot';

/** Keeps the stored snapshot and the content last drawn in `state`. It requests no updates. */
export function createFakeWidgetBridge() {
  const state = { snapshotText: null as string | null, content: null as WidgetContent | null };
  return {
    state,
    async writeSnapshot(snapshotText: string) {
      state.snapshotText = snapshotText;
    },
    hasWidgetsToDraw: async () => true,
    async drawWidgets(content: WidgetContent) {
      state.content = content;
    },
    registerUpdateHandler() {},
  };
}
