import { AppText } from '../../components/atoms/AppText';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { City } from '../../types/city';
import { StackScreen } from '../shared/StackScreen';
import { CitySearch } from '../shared/CitySearch';
import { LocateButton } from '../shared/LocateButton';

export function CityPickerScreen({ navigation }: ScreenProps<'CityPicker'>) {
  const currentCity = useSetting('city');
  const updateSettings = useUpdateSettings();

  async function selectCity(city: City): Promise<void> {
    if ((await updateSettings({ city, hasChosenCity: true })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <StackScreen title="Your city">
      <ScrollContent>
        <CitySearch onSelect={selectCity}>
          <AppText color="textSecondary">{`The Roj and the Gehs now follow the sun in ${currentCity.name}.`}</AppText>
          <LocateButton onSelect={selectCity} />
        </CitySearch>
      </ScrollContent>
    </StackScreen>
  );
}
