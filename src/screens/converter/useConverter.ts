import { useState } from 'react';
import { listYearlyParsiDates } from '../../features/calendar/dateSeries';
import { buildDateRange } from '../../features/calendar/isoDate';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { listDatesInYear } from '../../features/calendar/yearLookup';
import type { DeviceDay } from '../../features/events/deviceDay';
import {
  buildYearlessStart,
  clampParsiDay,
  convertToParsiIndexes,
  getSunriseDate,
} from '../../features/events/eventDay';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import type { IsoDate, ParsiDay, Reckoning } from '../../types/calendar';
import type { EventContent } from '../../types/event';

type Direction = 'toParsi' | 'toGregorian';

type ConverterInput = {
  direction: Direction;
  reckoning: Reckoning;
  date: IsoDate;
  isBeforeSunrise: boolean;
  day: ParsiDay;
  yearText: string;
};

type Conversion = {
  day: ParsiDay;
  /** The dates on which the converted day begins: its next when no year is entered, and null for an invalid year. */
  resultDates: IsoDate[] | null;
  /** The date fields of an event on the result, or null when there is no result. */
  eventStart: Partial<EventContent> | null;
};

export type Converter = ReturnType<typeof useConverter>;

const NEXT_DATE_COUNT = 5;

function listNextDates(
  day: ParsiDay,
  reckoning: Reckoning,
  { rojDate }: DeviceDay,
  count: number,
): IsoDate[] {
  return listYearlyParsiDates(day, reckoning, buildDateRange(rojDate, count * 366)).slice(0, count);
}

function convertInput(input: ConverterInput, deviceDay: DeviceDay): Conversion {
  const { direction, reckoning, date, isBeforeSunrise, yearText } = input;
  if (direction === 'toParsi') {
    const sunriseDate = getSunriseDate(input);
    return {
      day: convertToParsiDate(sunriseDate, reckoning),
      resultDates: [sunriseDate],
      eventStart: { date, isBeforeSunrise, reckoning },
    };
  }
  const day = clampParsiDay(input.day, reckoning);
  if (yearText.trim() === '') {
    return {
      day,
      resultDates: listNextDates(day, reckoning, deviceDay, 1),
      eventStart: buildYearlessStart(day, reckoning, deviceDay.today),
    };
  }
  const resultDates = listDatesInYear(day, yearText, reckoning);
  return {
    day,
    resultDates,
    eventStart: resultDates && { date: resultDates[0], reckoning, ...convertToParsiIndexes(day) },
  };
}

/** Carries the result of `input` into the fields of `direction`, unless they already give it. */
function changeDirection(input: ConverterInput, direction: Direction, deviceDay: DeviceDay): ConverterInput {
  const date = convertInput(input, deviceDay).resultDates?.[0];
  const nextInput = { ...input, direction };
  if (date === undefined || convertInput(nextInput, deviceDay).resultDates?.includes(date)) {
    return nextInput;
  }
  if (direction === 'toParsi') {
    return { ...nextInput, date, isBeforeSunrise: false };
  }
  const day = convertToParsiDate(date, input.reckoning);
  return { ...nextInput, day, yearText: String(day.year) };
}

export function useConverter() {
  const deviceDay = useDeviceDay();
  const reckoning = useSetting('reckoning');
  const [input, setInput] = useState<ConverterInput>({
    direction: 'toParsi',
    reckoning,
    date: deviceDay.today,
    isBeforeSunrise: false,
    day: convertToParsiDate(deviceDay.today, reckoning),
    yearText: '',
  });
  const conversion = convertInput(input, deviceDay);
  return {
    ...conversion,
    input,
    nextDates: listNextDates(conversion.day, input.reckoning, deviceDay, NEXT_DATE_COUNT),
    selectDirection: (direction: Direction) =>
      setInput(previousInput => changeDirection(previousInput, direction, deviceDay)),
    updateInput: (change: Partial<ConverterInput>) =>
      setInput(previousInput => ({ ...previousInput, ...change })),
  };
}
