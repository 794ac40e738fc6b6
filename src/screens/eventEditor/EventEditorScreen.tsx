import { StackScreen } from '../shared/StackScreen';

export function EventEditorScreen() {
  return <StackScreen title="EventEditor">{null}</StackScreen>;
}
