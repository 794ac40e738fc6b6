import { Notice } from '../../components/molecules/Notice';
import { getGahName } from '../../features/calendar/parsiNames';
import { formatPlaceName } from '../../features/cities/cityText';
import { formatList } from '../../features/text';
import type { DaySchedule } from '../../features/times/daySchedule';
import { findOtherAgiaryCityName } from '../../features/times/timetable';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';

/** Names the Gahs of `schedule` that follow the sun in place of the timetable. */
export function FallbackNotice({ schedule }: { schedule: DaySchedule }) {
  const t = useTranslator();
  const names = (schedule.fallbackGahIds ?? []).map(gahId => getGahName(gahId, t));
  if (names.length === 0) {
    return null;
  }
  return (
    <Notice message={t('timetable.notices.fallback', { count: names.length, gahs: formatList(names, t) })} />
  );
}

/** Explains why `schedule` differs from the saved timetable, if it does. */
export function TimetableNotice({ schedule }: { schedule: DaySchedule }) {
  const t = useTranslator();
  const city = useSetting('city');
  const timetable = useSetting('timetable');
  const agiaryCity = findOtherAgiaryCityName({ city, timetable });
  return timetable.kind === 'agiary' && agiaryCity ? (
    <Notice
      message={t('timetable.notices.otherCity', {
        agiaryCity: formatPlaceName(agiaryCity, t),
        city: formatPlaceName(city.name, t),
      })}
    />
  ) : (
    <FallbackNotice schedule={schedule} />
  );
}
