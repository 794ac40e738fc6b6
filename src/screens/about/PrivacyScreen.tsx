import { StackScreen } from '../shared/StackScreen';

export function PrivacyScreen() {
  return <StackScreen title="Privacy">{null}</StackScreen>;
}
