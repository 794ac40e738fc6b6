import { StackScreen } from '../shared/StackScreen';

export function FireTemplesScreen() {
  return <StackScreen title="FireTemples">{null}</StackScreen>;
}
