import { memo } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import type { FireTemple } from '../../data/fireTemples';
import { formatPlaceName } from '../../features/cities/cityText';
import { getEventParsiDay } from '../../features/events/eventDay';
import { getNextFestivalRange } from '../../features/festivals/festivalOccurrences';
import { buildTempleSalgreh } from '../../features/festivals/festivalRules';
import { formatDateRule, formatFestivalDates, getTempleName } from '../../features/festivals/festivalText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import type { FestivalRule } from '../../types/festival';
import { FollowTempleSwitch } from '../shared/FollowTempleSwitch';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';

/** Returns the Roj and Mah of `rule` and, on a second line, its next date. */
function useSalgrehText(rule: FestivalRule): string {
  const t = useTranslator();
  const upcomingOptions = useUpcomingOptions();
  const ruleText = formatDateRule(rule, upcomingOptions.reckoning, t);
  return `${ruleText}\n${formatFestivalDates(getNextFestivalRange(rule, upcomingOptions), t)}`;
}

type TempleRowProps = { temple: FireTemple; showsCity: boolean };

export const TempleRow = memo(function TempleRow({ temple, showsCity }: TempleRowProps) {
  const t = useTranslator();
  const salgrehText = useSalgrehText(buildTempleSalgreh(temple));
  return (
    <FollowTempleSwitch
      isInList
      templeId={temple.id}
      title={getTempleName(temple, t)}
      subtitle={showsCity ? `${formatPlaceName(temple.city, t)}\n${salgrehText}` : salgrehText}
    />
  );
});

/** A temple that the user added. A tap opens its event, where it can be edited or deleted. */
export const OwnTempleRow = memo(function OwnTempleRow({ event }: { event: EventContent }) {
  const { navigate } = useAppNavigation();
  const salgrehText = useSalgrehText({
    id: event.id,
    searchAliases: [],
    category: 'festival',
    kind: 'parsiDate',
    day: getEventParsiDay(event),
    durationDays: 1,
    reckoning: event.reckoning,
  });
  return (
    <ListRow
      title={event.title}
      subtitle={salgrehText}
      onPress={() => navigate('EventDetail', { eventId: event.id })}
    />
  );
});
