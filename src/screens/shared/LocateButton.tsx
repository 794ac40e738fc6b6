import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { listCities } from '../../features/cities/cityList';
import { findNearestCity } from '../../features/cities/nearestCity';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { LocationResult } from '../../services/location';
import type { City } from '../../types/city';

export function LocateButton({ onSelect }: { onSelect(city: City): void }) {
  const t = useTranslator();
  const { services, deviceStore } = useRuntime();
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<'idle' | 'locating' | LocationResult['status']>('idle');

  const handleResult = useEffectEvent((result: LocationResult) => {
    setStatus(result.status);
    if (result.status === 'found' && navigation.isFocused()) {
      onSelect(findNearestCity(listCities(), result.coordinates, deviceStore.getState()));
    }
  });

  useEffect(() => {
    // A position that arrives after the user has moved on must not replace the city they chose.
    let isActive = true;
    if (status === 'locating') {
      void services.location.requestLocation().then(result => isActive && handleResult(result));
    }
    return () => {
      isActive = false;
    };
  }, [services, status]);

  return (
    <>
      <Button
        icon={LocateFixed}
        label={t('city.useLocation')}
        isBusy={status === 'locating'}
        onPress={() => setStatus('locating')}
      />
      {(status === 'denied' || status === 'unavailable') && (
        <Notice message={t(`city.locationFailures.${status}`)} />
      )}
    </>
  );
}
