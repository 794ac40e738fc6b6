import { StackScreen } from '../shared/StackScreen';

export function EventDetailScreen() {
  return <StackScreen title="EventDetail">{null}</StackScreen>;
}
