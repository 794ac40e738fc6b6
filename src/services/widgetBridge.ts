import type { WidgetContent, WidgetMessage } from '../features/widgets/widgetSnapshot';

/** The system's request to draw one widget, when it is placed, resized or due for its periodic update. */
export type WidgetUpdateRequest = {
  /** Null when no snapshot is stored, or the read failed. */
  snapshotText: string | null;
  drawWidget(content: WidgetContent): void;
  /** Draws `message` in place of the widget's content. A tap opens Today. */
  drawMessage(message: WidgetMessage): void;
};

/** On iOS, WidgetKit selects and draws the snapshot's entries, so only `writeSnapshot` has an effect. */
export type WidgetBridge = {
  writeSnapshot(snapshotText: string): Promise<void>;
  /** Resolves to whether a widget that the app draws is placed. */
  hasWidgetsToDraw(): Promise<boolean>;
  /** Draws every placed widget. */
  drawWidgets(content: WidgetContent): Promise<void>;
  /** Call it while the bundle loads, because a request can start the process with no UI. */
  registerUpdateHandler(handler: (request: WidgetUpdateRequest) => Promise<void>): void;
};
