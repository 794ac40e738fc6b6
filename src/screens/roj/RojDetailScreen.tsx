import { StackScreen } from '../shared/StackScreen';

export function RojDetailScreen() {
  return <StackScreen title="RojDetail">{null}</StackScreen>;
}
