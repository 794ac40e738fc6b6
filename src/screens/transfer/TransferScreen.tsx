import { StackScreen } from '../shared/StackScreen';

export function TransferScreen() {
  return <StackScreen title="Transfer">{null}</StackScreen>;
}
