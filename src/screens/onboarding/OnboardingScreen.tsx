import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { useUpdateSettings } from '../../hooks/useSettings';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { City } from '../../types/city';
import { CityListStep, NotificationStep, WelcomeStep } from './OnboardingSteps';

export function OnboardingScreen() {
  const { reminders, refreshSunTimes } = useRuntime();
  const updateSettings = useUpdateSettings();
  const [step, setStep] = useState<'welcome' | 'cityList' | 'notifications'>('welcome');
  const [city, setCity] = useState<City | null>(null);

  useEffect(() => {
    if (step === 'welcome') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep('welcome');
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function selectCity(selectedCity: City | null): void {
    setCity(selectedCity);
    setStep('notifications');
  }

  async function completeOnboarding(): Promise<void> {
    if (await updateSettings({ hasCompletedOnboarding: true, ...(city && { city, hasChosenCity: true }) })) {
      refreshSunTimes().catch(console.error);
    }
  }

  return (
    <ScreenFrame>
      {step === 'welcome' && (
        <WelcomeStep onChooseCity={() => setStep('cityList')} onSkip={() => selectCity(null)} />
      )}
      {step === 'cityList' && <CityListStep onSelect={selectCity} onSkip={() => selectCity(null)} />}
      {step === 'notifications' && (
        <NotificationStep
          city={city}
          onChangeCity={() => setStep('cityList')}
          onAllow={() => void reminders.requestPermission().then(completeOnboarding)}
          onDecline={completeOnboarding}
        />
      )}
    </ScreenFrame>
  );
}
