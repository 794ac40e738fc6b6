import { StackScreen } from '../shared/StackScreen';

export function FestivalsScreen() {
  return <StackScreen title="Festivals">{null}</StackScreen>;
}
