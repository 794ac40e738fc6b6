import { PrayerReader } from './PrayerReaderScreen';

export function PrayNowScreen() {
  return <PrayerReader prayerId="kusti" />;
}
