import { TabScreen } from '../shared/TabScreen';

export function CalendarScreen() {
  return <TabScreen>{null}</TabScreen>;
}
