import { StackScreen } from '../shared/StackScreen';

export function NotificationsScreen() {
  return <StackScreen title="Notifications">{null}</StackScreen>;
}
