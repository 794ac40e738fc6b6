import { memo } from 'react';
import { ListRow } from '../../components/molecules/ListRow';
import { getYear } from '../../features/calendar/isoDate';
import { formatGahTitle, formatMah } from '../../features/calendar/parsiNames';
import { listUpcomingOccurrences, type DeviceDay } from '../../features/events/deviceDay';
import { getNextMahRange } from '../../features/festivals/festivalOccurrences';
import { findFestivalRule } from '../../features/festivals/festivalRules';
import { formatFestivalDates } from '../../features/festivals/festivalText';
import type { SearchResult } from '../../features/search/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFestivalSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent } from '../../types/event';
import { FestivalRow } from '../shared/FestivalRow';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';
import { PrayerRow } from '../shared/PrayerRow';
import { NamedDayRow } from '../shared/NamedDayRow';
import { OccurrenceRow } from '../shared/OccurrenceRow';
import { MoonDayRow } from './MoonDayRow';
import { NaamgrahanRow, RemembranceStartRow } from './RemembranceRows';

/** Shows the next occurrence, or the only one of an event that is over. */
function EventResultRow({ event, day }: { event: EventContent; day: DeviceDay }) {
  const t = useTranslator();
  const occurrence = listUpcomingOccurrences(event, day, 1)[0] ?? {
    kind: 'event',
    date: event.date,
    event,
    basis: 'first',
  };
  const year = getYear(occurrence.date);
  return (
    <OccurrenceRow
      showsDate
      occurrence={occurrence}
      note={year === getYear(day.today) ? undefined : t('search.results.inYear', { year })}
    />
  );
}

function FestivalResultRow({ festivalId }: { festivalId: string }) {
  const rule = findFestivalRule(festivalId, useFestivalSettings());
  return rule ? <FestivalRow rule={rule} /> : null;
}

function MahResultRow({ mahIndex }: { mahIndex: number }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const range = getNextMahRange(mahIndex, useUpcomingOptions());
  return (
    <ListRow
      title={formatMah(mahIndex, t)}
      subtitle={formatFestivalDates(range, t)}
      onPress={() => navigate('DayDetail', { date: range.startDate })}
    />
  );
}

function TimesResultRow({ title, section }: { title: string; section?: 'choghadiya' }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  return (
    <ListRow
      title={title}
      subtitle={t('search.results.times')}
      onPress={() => navigate('Times', { section })}
    />
  );
}

type Props = { result: SearchResult; deviceDay: DeviceDay };

/** A row has no icon that would only repeat its group's heading, because an SVG slows each keystroke. */
export const SearchResultRow = memo(function SearchResultRow({ result, deviceDay }: Props) {
  const t = useTranslator();
  switch (result.kind) {
    case 'event':
      return <EventResultRow event={result.event} day={deviceDay} />;
    case 'festival':
      return <FestivalResultRow festivalId={result.festivalId} />;
    case 'temple':
      return <FestivalResultRow festivalId={result.temple.id} />;
    case 'day':
      return <NamedDayRow day={result.day} />;
    case 'mah':
      return <MahResultRow mahIndex={result.mahIndex} />;
    case 'gah':
      return <TimesResultRow title={formatGahTitle(result.gahId, t)} />;
    case 'choghadiya':
      return <TimesResultRow title={t('times.choghadiya')} section={result.kind} />;
    case 'remembranceStart':
      return <RemembranceStartRow />;
    case 'naamgrahan':
      return <NaamgrahanRow />;
    case 'moonDay':
      return <MoonDayRow moonDay={result.moonDay} />;
    case 'prayer':
    case 'ownPrayer':
      return <PrayerRow prayer={result.prayer} />;
  }
});
