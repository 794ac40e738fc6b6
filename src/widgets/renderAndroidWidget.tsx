// react-native-android-widget calls these components as plain functions, so they can use no hook or
// context, and cannot return null or a fragment.
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';
import { buildLink } from '../features/links/appLinks';
import type { WidgetContent } from '../features/widgets/widgetSnapshot';
import type { ColorScheme } from '../theme/colors';
import { EventsWidget } from './EventsWidget';
import { MessageWidget } from './MessageWidget';
import { TodayWidget } from './TodayWidget';
import { buildWidgetLayout } from './widgetLayout';
import { WIDGET_NAMES } from './widgetNames';

function renderInScheme(info: WidgetInfo, content: WidgetContent | null, colorScheme: ColorScheme) {
  const layout = buildWidgetLayout(info, colorScheme);
  if (!content) {
    return (
      <MessageWidget
        layout={layout}
        title="Open the app"
        detailText="Tap to update"
        link={buildLink({ screen: 'today' })}
      />
    );
  }
  return info.widgetName === WIDGET_NAMES.today ? (
    <TodayWidget layout={layout} entry={content.todayEntry} />
  ) : (
    <EventsWidget layout={layout} rows={content.eventsEntry.rows} />
  );
}

/** Renders both colour schemes, so that the launcher can follow the system's without the app. */
export function renderAndroidWidget(info: WidgetInfo, content: WidgetContent | null): WidgetRepresentation {
  return { light: renderInScheme(info, content, 'light'), dark: renderInScheme(info, content, 'dark') };
}
