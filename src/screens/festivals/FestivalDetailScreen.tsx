import { StackScreen } from '../shared/StackScreen';

export function FestivalDetailScreen() {
  return <StackScreen title="FestivalDetail">{null}</StackScreen>;
}
