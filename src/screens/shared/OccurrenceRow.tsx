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

function selectColors(occurrence: Occurrence) {
  if (occurrence.kind === 'event') {
    return { fill: 'surfaceRaised', color: 'personalEvent' } as const;
  }
  return occurrence.rule.category === 'festival'
    ? ({ fill: 'accentSurface', color: 'accent' } as const)
    : ({ fill: 'surface', color: 'brand' } as const);
}

type Props = {
  occurrence: Occurrence;
  /** Shows the date, for a list without date headers. */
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
  const { fill, color } = selectColors(occurrence);
  const timingText =
    !isFestival &&
    (countdownDay
      ? formatEventCountdown(occurrence, countdownDay, hourFormat, t)
      : formatDeviceTime(occurrence, deviceTimeZone, hourFormat, t));
  return (
    <ListRow
      title={getOccurrenceTitle(occurrence, t)}
      subtitle={joinDetails(formatOccurrenceDetails(occurrence, hourFormat, t), timingText, note)}
      fill={fill}
      edgeColor={color}
      leading={showsDate && <DateBadge date={occurrence.date} color={color} />}
      onPress={() =>
        isFestival
          ? navigation.navigate('FestivalDetail', { festivalId: occurrence.rule.id })
          : navigation.navigate('EventDetail', { eventId: occurrence.event.id })
      }
    />
  );
});
