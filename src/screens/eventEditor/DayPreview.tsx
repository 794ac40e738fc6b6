import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { formatNextOccurrence, formatYearAndReckoning } from '../../features/events/eventText';
import { useToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import type { EventContent } from '../../types/event';

/** Shows the Parsi date and the next occurrence that the form's values give. */
export function DayPreview({ event }: { event: EventContent }) {
  const script = useSetting('nameScript');
  const today = useToday();
  return (
    <Card accessible aria-live="polite" fill="accentFill">
      <View>
        <AppText variant="heading" color="onAccentFill">
          {formatParsiDay(getEventParsiDay(event), script)}
        </AppText>
        <AppText variant="secondary" color="onAccentFill">
          {formatYearAndReckoning(event)}
        </AppText>
      </View>
      <AppText variant="secondaryStrong" color="onAccentFill">
        {formatNextOccurrence(event, today)}
      </AppText>
    </Card>
  );
}
