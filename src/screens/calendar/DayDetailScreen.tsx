import { StackScreen } from '../shared/StackScreen';

export function DayDetailScreen() {
  return <StackScreen title="DayDetail">{null}</StackScreen>;
}
