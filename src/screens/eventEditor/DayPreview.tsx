import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { formatNextOccurrence } from '../../features/events/eventText';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { EventParsiDate } from '../shared/EventParsiDate';

/** Shows the Parsi date and the next occurrence that the form's values give. */
export function DayPreview({ event }: { event: EventContent }) {
  const t = useTranslator();
  const day = useDeviceDay();
  return (
    <Card accessible aria-live="polite" fill="surfaceRaised">
      <EventParsiDate event={event} />
      <AppText variant="secondaryStrong" color="personalEvent">
        {formatNextOccurrence(event, day, t)}
      </AppText>
    </Card>
  );
}
