import { StackScreen } from '../shared/StackScreen';

export function TimesScreen() {
  return <StackScreen title="Times">{null}</StackScreen>;
}
