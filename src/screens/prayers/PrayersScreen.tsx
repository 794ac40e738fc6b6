import { TabScreen } from '../shared/TabScreen';

export function PrayersScreen() {
  return <TabScreen>{null}</TabScreen>;
}
