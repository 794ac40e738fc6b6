import { StackScreen } from '../shared/StackScreen';

export function CityPickerScreen() {
  return <StackScreen title="CityPicker">{null}</StackScreen>;
}
