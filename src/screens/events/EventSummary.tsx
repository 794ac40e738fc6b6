import { View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatEventTime } from '../../features/agenda/occurrenceText';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { isEnteredByRoj } from '../../features/events/eventEdits';
import { formatFirstDate, formatYearAndReckoning } from '../../features/events/eventText';
import { joinDetails } from '../../features/text';
import { useHourFormat } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import type { EventContent } from '../../types/event';

const MAX_LARGE_TITLE_LENGTH = 24;

/** The title, and the first date in both calendars. */
export function EventSummary({ event }: { event: EventContent }) {
  const script = useSetting('nameScript');
  const hourFormat = useHourFormat();
  const gregorianText = joinDetails(
    !isEnteredByRoj(event) && formatFirstDate(event),
    formatEventTime(event, hourFormat),
  );
  return (
    <HeroCard gahId={event.type === 'remembrance' ? 'aiwisruthrem' : 'havan'}>
      <AppText
        role="heading"
        variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onBrandFill"
      >
        {event.title}
      </AppText>
      {gregorianText !== '' && <AppText color="onBrandFill">{gregorianText}</AppText>}
      <View>
        <AppText variant="bodyStrong" color="accentFill">
          {formatParsiDay(getEventParsiDay(event), script)}
        </AppText>
        <AppText variant="secondary" color="onBrandFill">
          {formatYearAndReckoning(event)}
        </AppText>
      </View>
    </HeroCard>
  );
}
