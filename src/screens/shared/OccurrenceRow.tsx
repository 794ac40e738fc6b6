import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { DateBadge } from '../../components/atoms/Badge';
import { ListRow } from '../../components/molecules/ListRow';
import type { Occurrence } from '../../features/agenda/occurrences';
import { formatOccurrenceDetails, getOccurrenceTitle } from '../../features/agenda/occurrenceText';
import type { DeviceDay } from '../../features/events/deviceDay';
import { formatDeviceTime, formatEventCountdown } from '../../features/events/eventText';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceTimeZone, useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';
import type { FestivalRule } from '../../types/festival';
import { EVENT_ICONS } from './eventIcons';

const FESTIVAL_ICONS: Record<FestivalRule['category'], LucideIcon> = {
  festival: Sparkles,
  solemn: Flame,
  observance: Flame,
};

type Props = {
  occurrence: Occurrence;
  /** Shows the date in place of the icon, for a list without date headers. */
  showsDate?: boolean;
  /** Adds the countdown of a personal event from this day, such as "in 4 days". */
  countdownDay?: DeviceDay;
  /** Appended to the secondary line. */
  note?: string;
};

/** A festival or a personal event on one date. A tap opens its detail. */
export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  showsDate,
  countdownDay,
  note,
}: Props) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const hourFormat = useHourFormat();
  const deviceTimeZone = useDeviceTimeZone();
  const isFestival = occurrence.kind === 'festival';
  const color = isFestival ? 'accent' : 'personalEvent';
  const icon = isFestival ? FESTIVAL_ICONS[occurrence.rule.category] : EVENT_ICONS[occurrence.event.type];
  const timingText =
    !isFestival &&
    (countdownDay
      ? formatEventCountdown(occurrence, countdownDay, hourFormat, t)
      : formatDeviceTime(occurrence, deviceTimeZone, hourFormat, t));
  return (
    <ListRow
      title={getOccurrenceTitle(occurrence, t)}
      subtitle={joinDetails(formatOccurrenceDetails(occurrence, hourFormat, t), timingText, note)}
      icon={showsDate ? undefined : icon}
      iconColor={color}
      leading={showsDate && <DateBadge date={occurrence.date} color={color} />}
      onPress={() =>
        isFestival
          ? navigation.navigate('FestivalDetail', { festivalId: occurrence.rule.id })
          : navigation.navigate('EventDetail', { eventId: occurrence.event.id })
      }
    />
  );
});
