import { StackScreen } from '../shared/StackScreen';

export function SearchScreen() {
  return <StackScreen title="Search">{null}</StackScreen>;
}
