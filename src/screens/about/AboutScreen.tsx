import { StackScreen } from '../shared/StackScreen';

export function AboutScreen() {
  return <StackScreen title="About">{null}</StackScreen>;
}
