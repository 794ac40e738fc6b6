import { formatMinuteOfDay } from '../../features/calendar/clockTime';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate, getMinuteOfDay } from '../../features/calendar/timeZone';
import { useClockValue, useDeviceTimeZone, useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';

/** Each has the messages `today` and `otherDay`. */
type KeyPrefix = 'account.summary.lastSynced' | 'account.conflict.edited';

/** Returns a function that gives a sentence such as "Edited today at 7:06 pm", in the phone's zone. */
export function useInstantFormatter(keyPrefix: KeyPrefix): (instantMs: number) => string {
  const t = useTranslator();
  const timeZone = useDeviceTimeZone();
  const hourFormat = useHourFormat();
  const today = useClockValue(nowMs => getLocalDate(nowMs, timeZone));
  return instantMs => {
    const date = getLocalDate(instantMs, timeZone);
    const time = formatMinuteOfDay(getMinuteOfDay(instantMs, timeZone), hourFormat, t);
    return date === today
      ? t(`${keyPrefix}.today`, { time })
      : t(`${keyPrefix}.otherDay`, { date: formatDate(date, 'long', t), time });
  };
}
