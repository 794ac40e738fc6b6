import { formatEventTime } from '../../features/agenda/occurrenceText';
import { getYear } from '../../features/calendar/isoDate';
import { describeRepeat } from '../../features/events/repeatLabel';
import { joinDetails } from '../../features/text';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { PreviewRow } from './PreviewList';

export function EventPreviewRow({ event, messages }: { event: EventContent; messages: string[] }) {
  const t = useTranslator();
  const details = joinDetails(
    event.isYearKnown && String(getYear(event.date)),
    formatEventTime(event, useHourFormat(), t),
    event.repeat !== 'none' && describeRepeat(event.repeat, event.type, t).label,
  );
  return <PreviewRow title={event.title} date={event.date} details={details} messages={messages} />;
}
