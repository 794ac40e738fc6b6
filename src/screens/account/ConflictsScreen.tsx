import { StackScreen } from '../shared/StackScreen';

export function ConflictsScreen() {
  return <StackScreen title="Conflicts">{null}</StackScreen>;
}
