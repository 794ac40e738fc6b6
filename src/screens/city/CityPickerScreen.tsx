import { AppText } from '../../components/atoms/AppText';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import { formatCityName } from '../../features/cities/cityText';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { City } from '../../types/city';
import { StackScreen } from '../shared/StackScreen';
import { CitySearch } from '../shared/CitySearch';
import { LocateButton } from '../shared/LocateButton';

export function CityPickerScreen({ navigation }: ScreenProps<'CityPicker'>) {
  const t = useTranslator();
  const currentCity = useSetting('city');
  const updateSettings = useUpdateSettings();

  async function selectCity(city: City): Promise<void> {
    if ((await updateSettings({ city, hasChosenCity: true })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <StackScreen title={t('city.title')}>
      <ScrollContent>
        <CitySearch onSelect={selectCity}>
          <AppText color="textSecondary">
            {t('city.current', { city: formatCityName(currentCity, t) })}
          </AppText>
          <LocateButton onSelect={selectCity} />
        </CitySearch>
      </ScrollContent>
    </StackScreen>
  );
}
