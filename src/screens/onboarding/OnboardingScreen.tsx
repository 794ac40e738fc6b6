import type { NavigationProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { findDefaultCity } from '../../features/cities/cityList';
import { useStackScreenOptions } from '../../hooks/useAppNavigation';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { City } from '../../types/city';
import { CityListStep, NotificationStep, WelcomeStep } from './OnboardingSteps';

type StepParamList = { WelcomeStep: undefined; CityListStep: undefined; NotificationStep: undefined };

const Steps = createNativeStackNavigator<StepParamList>();

export function OnboardingScreen() {
  const { reminders, refreshSunTimes, deviceStore } = useRuntime();
  const language = useSetting('language');
  const updateSettings = useUpdateSettings();
  const screenOptions = useStackScreenOptions();
  const [city, setCity] = useState<City | null>(null);

  function selectCity(selectedCity: City | null, navigation: NavigationProp<StepParamList>): void {
    setCity(selectedCity);
    navigation.navigate('NotificationStep');
  }

  async function completeOnboarding(): Promise<void> {
    const isSaved = await updateSettings({
      hasCompletedOnboarding: true,
      city: city ?? findDefaultCity(deviceStore.getState().timeZone),
      hasChosenCity: city !== null,
      prayerScript: language === 'gu' ? 'gujarati' : 'roman',
    });
    if (isSaved) {
      refreshSunTimes().catch(console.error);
    }
  }

  return (
    <Steps.Navigator
      screenOptions={screenOptions}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
    >
      <Steps.Screen name="WelcomeStep">
        {({ navigation }) => (
          <WelcomeStep
            onChooseCity={() => navigation.navigate('CityListStep')}
            onSkip={() => selectCity(null, navigation)}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="CityListStep">
        {({ navigation }) => (
          <CityListStep
            onSelect={selectedCity => selectCity(selectedCity, navigation)}
            onSkip={() => selectCity(null, navigation)}
          />
        )}
      </Steps.Screen>
      <Steps.Screen name="NotificationStep">
        {({ navigation }) => (
          <NotificationStep
            city={city}
            onChangeCity={navigation.goBack}
            onAllow={() => void reminders.requestPermission().then(completeOnboarding)}
            onDecline={completeOnboarding}
          />
        )}
      </Steps.Screen>
    </Steps.Navigator>
  );
}
