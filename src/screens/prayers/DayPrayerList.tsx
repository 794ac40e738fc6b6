import BookOpen from 'lucide-react-native/icons/book-open';
import { listDayPrayers } from '../../features/prayers/prayerGroups';
import type { NamedDay } from '../../types/calendar';
import { PrayerRow } from './PrayerRow';

export function DayPrayerList({ day }: { day: NamedDay }) {
  return listDayPrayers(day).map(prayer => <PrayerRow key={prayer.id} prayer={prayer} icon={BookOpen} />);
}
