/** Each is the class name of an Android provider and the `kind` of a WidgetKit widget. */
export const WIDGET_NAMES = { today: 'TodayWidget', events: 'EventsWidget' };
