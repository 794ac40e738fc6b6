import { StackScreen } from '../shared/StackScreen';

export function ConverterScreen() {
  return <StackScreen title="Converter">{null}</StackScreen>;
}
