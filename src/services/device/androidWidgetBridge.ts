import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getWidgetInfo, registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { renderAndroidMessage, renderAndroidWidget } from '../../widgets/renderAndroidWidget';
import { WIDGET_NAMES } from '../../widgets/widgetNames';
import type { WidgetBridge } from '../widgetBridge';

const SNAPSHOT_KEY = 'snapshot';

export function createAndroidWidgetBridge(): WidgetBridge {
  // A separate database keeps this derived value out of the system backup.
  const storage = createAsyncStorage('widgets');
  return {
    writeSnapshot: snapshotText => storage.setItem(SNAPSHOT_KEY, snapshotText),
    async hasWidgetsToDraw() {
      const widgetLists = await Promise.all(Object.values(WIDGET_NAMES).map(getWidgetInfo));
      return widgetLists.flat().length > 0;
    },
    async drawWidgets(content) {
      await Promise.all(
        Object.values(WIDGET_NAMES).map(widgetName =>
          requestWidgetUpdate({ widgetName, renderWidget: info => renderAndroidWidget(info, content) }),
        ),
      );
    },
    registerUpdateHandler(handler) {
      registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
        if (widgetAction !== 'WIDGET_DELETED') {
          await handler({
            snapshotText: await storage.getItem(SNAPSHOT_KEY).catch(() => null),
            drawWidget: content => renderWidget(renderAndroidWidget(widgetInfo, content)),
            drawMessage: message => renderWidget(renderAndroidMessage(widgetInfo, message)),
          });
        }
      });
    },
  };
}
