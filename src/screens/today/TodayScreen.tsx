import { TabScreen } from '../shared/TabScreen';

export function TodayScreen() {
  return <TabScreen>{null}</TabScreen>;
}
