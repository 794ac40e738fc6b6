import { StackScreen } from '../shared/StackScreen';

export function AccountScreen() {
  return <StackScreen title="Account">{null}</StackScreen>;
}
