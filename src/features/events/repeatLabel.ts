import type { EventRepeat, EventType } from '../../types/event';

type RepeatText = { label: string; description?: string };

const REPEAT_TEXTS: Record<EventRepeat, RepeatText> = {
  none: { label: 'Does not repeat' },
  yearlyGregorian: { label: 'Yearly by date', description: 'The same Gregorian day and month' },
  yearlyParsi: { label: 'Yearly by Roj', description: 'The same Roj and Mah' },
  yearlyGregorianAndParsi: { label: 'Yearly by date and Roj', description: 'Both days, every year' },
  monthlyRoj: { label: 'Monthly by Roj', description: 'The same Roj in every Mah' },
};

const REPEAT_TEXTS_BY_TYPE: Partial<Record<EventType, Partial<typeof REPEAT_TEXTS>>> = {
  birthday: {
    yearlyGregorianAndParsi: { label: 'Both birthdays', description: 'Every year, by date and by Roj' },
  },
  remembrance: {
    yearlyParsi: { label: 'Yearly Baj', description: 'With the monthly Roj through the first year' },
    monthlyRoj: { label: 'Baj and monthly Roj', description: 'With the monthly Roj always' },
  },
};

export function describeRepeat(repeat: EventRepeat, type: EventType): RepeatText {
  return REPEAT_TEXTS_BY_TYPE[type]?.[repeat] ?? REPEAT_TEXTS[repeat];
}
