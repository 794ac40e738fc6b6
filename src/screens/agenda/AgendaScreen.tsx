import { TabScreen } from '../shared/TabScreen';

export function AgendaScreen() {
  return <TabScreen>{null}</TabScreen>;
}
