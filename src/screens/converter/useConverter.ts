import { useState } from 'react';
import { listYearlyParsiDates } from '../../features/calendar/dateSeries';
import { buildDateRange } from '../../features/calendar/isoDate';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { listDatesInYear } from '../../features/calendar/yearLookup';
import {
  buildYearlessStart,
  clampParsiDay,
  convertToParsiIndexes,
  getSunriseDate,
} from '../../features/events/eventDay';
import { useToday } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import type { IsoDate, ParsiDay, Reckoning } from '../../types/calendar';
import type { EventContent } from '../../types/event';

type ConverterInput = {
  direction: 'toParsi' | 'toGregorian';
  reckoning: Reckoning;
  date: IsoDate;
  isBeforeSunrise: boolean;
  day: ParsiDay;
  yearText: string;
};

type Conversion = {
  day: ParsiDay;
  /** The dates of `day` in the entered year: empty when no year is entered, and null when it is invalid. */
  datesInYear: IsoDate[] | null;
  /** The date fields of an event on the result, or null when there is no result. */
  eventStart: Partial<EventContent> | null;
};

export type Converter = ReturnType<typeof useConverter>;

const NEXT_DATE_COUNT = 5;

function convertInput(input: ConverterInput, today: IsoDate): Conversion {
  const { direction, reckoning, date, isBeforeSunrise, yearText } = input;
  if (direction === 'toParsi') {
    const day = convertToParsiDate(getSunriseDate(input), reckoning);
    return { day, datesInYear: [], eventStart: { date, isBeforeSunrise, reckoning } };
  }
  const day = clampParsiDay(input.day, reckoning);
  if (yearText.trim() === '') {
    return { day, datesInYear: [], eventStart: buildYearlessStart(day, reckoning, today) };
  }
  const datesInYear = listDatesInYear(day, yearText, reckoning);
  return {
    day,
    datesInYear,
    eventStart: datesInYear && { date: datesInYear[0], reckoning, ...convertToParsiIndexes(day) },
  };
}

export function useConverter() {
  const today = useToday();
  const reckoning = useSetting('reckoning');
  const [input, setInput] = useState<ConverterInput>({
    direction: 'toParsi',
    reckoning,
    date: today,
    isBeforeSunrise: false,
    day: convertToParsiDate(today, reckoning),
    yearText: '',
  });
  const conversion = convertInput(input, today);
  const searchRange = buildDateRange(today, NEXT_DATE_COUNT * 366);
  return {
    ...conversion,
    input,
    nextDates: listYearlyParsiDates(conversion.day, input.reckoning, searchRange).slice(0, NEXT_DATE_COUNT),
    updateInput: (change: Partial<ConverterInput>) =>
      setInput(previousInput => ({ ...previousInput, ...change })),
  };
}
