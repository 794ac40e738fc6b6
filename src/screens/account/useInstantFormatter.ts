import { formatMinuteOfDay } from '../../features/calendar/clockTime';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate, getMinuteOfDay } from '../../features/calendar/timeZone';
import { useDeviceTimeZone, useDeviceToday, useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';

/** Returns a function that gives a sentence such as "Edited today at 7:06 pm", in the phone's zone. */
export function useInstantFormatter(kind: 'lastSynced' | 'edited'): (instantMs: number) => string {
  const t = useTranslator();
  const timeZone = useDeviceTimeZone();
  const hourFormat = useHourFormat();
  const today = useDeviceToday();
  return instantMs => {
    const date = getLocalDate(instantMs, timeZone);
    const time = formatMinuteOfDay(getMinuteOfDay(instantMs, timeZone), hourFormat, t);
    return date === today
      ? t(`account.instants.${kind}.today`, { time })
      : t(`account.instants.${kind}.otherDay`, { date: formatDate(date, 'long', t), time });
  };
}
