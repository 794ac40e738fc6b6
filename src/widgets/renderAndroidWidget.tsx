// react-native-android-widget calls these components as plain functions, so they can use no hook or
// context, and cannot return null or a fragment.
import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';
import { buildLink } from '../features/links/appLinks';
import type { WidgetContent, WidgetMessage } from '../features/widgets/widgetSnapshot';
import { EventsWidget } from './EventsWidget';
import { MessageWidget } from './MessageWidget';
import { TodayWidget } from './TodayWidget';
import { buildWidgetLayout, type WidgetLayout } from './widgetLayout';
import { WIDGET_NAMES } from './widgetNames';

/** Renders both colour schemes, so that the launcher can follow the system's without the app. */
function renderInBothSchemes(
  info: WidgetInfo,
  renderView: (layout: WidgetLayout) => ReactElement,
): WidgetRepresentation {
  return {
    light: renderView(buildWidgetLayout(info, 'light')),
    dark: renderView(buildWidgetLayout(info, 'dark')),
  };
}

export function renderAndroidWidget(info: WidgetInfo, content: WidgetContent): WidgetRepresentation {
  const { todayEntry, eventsEntry, labels } = content;
  return renderInBothSchemes(info, layout =>
    info.widgetName === WIDGET_NAMES.today ? (
      <TodayWidget layout={layout} entry={todayEntry} labels={labels} />
    ) : (
      <EventsWidget layout={layout} rows={eventsEntry.rows} labels={labels} />
    ),
  );
}

export function renderAndroidMessage(info: WidgetInfo, message: WidgetMessage): WidgetRepresentation {
  return renderInBothSchemes(info, layout => (
    <MessageWidget layout={layout} {...message} link={buildLink({ screen: 'today' })} />
  ));
}
