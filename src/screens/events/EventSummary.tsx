import { AppText } from '../../components/atoms/AppText';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatEventTime } from '../../features/agenda/occurrenceText';
import { isEnteredByRoj } from '../../features/events/eventEdits';
import { formatFirstDate } from '../../features/events/eventText';
import { useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { EventParsiDate } from '../shared/EventParsiDate';
import { RemembranceHero } from '../shared/RemembranceHero';

/** At title size, a longer word would break in two on a narrow phone. */
const MAX_LARGE_TITLE_LENGTH = 14;

/** The title, and the first date in both calendars. */
export function EventSummary({ event }: { event: EventContent }) {
  const t = useTranslator();
  const hourFormat = useHourFormat();
  const gregorianText = [
    !isEnteredByRoj(event) && formatFirstDate(event, t),
    formatEventTime(event, hourFormat, t),
  ]
    .filter(Boolean)
    .join('\n');
  const isRemembrance = event.type === 'remembrance';
  const Hero = isRemembrance ? RemembranceHero : HeroCard;
  return (
    <Hero>
      <AppText
        role="heading"
        variant={isRemembrance || event.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        color="onBrandFill"
      >
        {event.title}
      </AppText>
      {gregorianText !== '' && <AppText color="onBrandFill">{gregorianText}</AppText>}
      <EventParsiDate event={event} isOnHero />
    </Hero>
  );
}
