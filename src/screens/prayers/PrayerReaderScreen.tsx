import { StackScreen } from '../shared/StackScreen';

export function PrayerReaderScreen() {
  return <StackScreen title="PrayerReader">{null}</StackScreen>;
}
