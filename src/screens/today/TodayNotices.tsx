import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useStore } from 'zustand';
import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { getUtcOffsetMs } from '../../features/calendar/timeZone';
import { formatPlaceName } from '../../features/cities/cityText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockValue, useDeviceTimeZone } from '../../hooks/useClock';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { City } from '../../types/city';

function TimeZoneNotice({ city, onChangeCity }: { city: City; onChangeCity(): void }) {
  const t = useTranslator();
  const updateSettings = useUpdateSettings();
  const isFolded = useSetting('foldedNoticeCityId') === city.id;
  return isFolded ? (
    <Button
      variant="text"
      icon={Globe}
      label={t('today.keptTimeZone', { city: formatPlaceName(city.name, t) })}
      onPress={() => void updateSettings({ foldedNoticeCityId: null })}
    />
  ) : (
    <Notice
      icon={Globe}
      message={t('today.otherTimeZone', { city: formatPlaceName(city.name, t) })}
      action={{ label: t('city.change'), onPress: onChangeCity }}
      dismissAction={{
        label: t('today.keepTimeZone', { city: formatPlaceName(city.name, t) }),
        onPress: () => void updateSettings({ foldedNoticeCityId: city.id }),
      }}
    />
  );
}

export function CityNotice() {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const city = useSetting('city');
  const hasChosenCity = useSetting('hasChosenCity');
  const deviceTimeZone = useDeviceTimeZone();
  const isInOtherZone = useClockValue(
    nowMs => getUtcOffsetMs(nowMs, deviceTimeZone) !== getUtcOffsetMs(nowMs, city.timeZone),
  );
  const onPress = () => navigation.navigate('CityPicker');

  if (!hasChosenCity) {
    return (
      <Notice
        icon={MapPin}
        message={t('today.defaultCity', { city: formatPlaceName(city.name, t) })}
        action={{ label: t('city.choose'), onPress }}
      />
    );
  }
  return isInOtherZone ? <TimeZoneNotice city={city} onChangeCity={onPress} /> : null;
}

export function QuarantineNotice() {
  const t = useTranslator();
  const { quarantineStore } = useRuntime();
  const { eventCount, includesJournal, includesSession, includesSettings, includesList } =
    useStore(quarantineStore);
  const message = [
    eventCount > 0 && t('today.unreadableEvents', { count: eventCount }),
    includesJournal && t('today.unreadableJournal'),
    includesSession && t('today.unreadableSession'),
    includesSettings && t('today.unreadableSettings'),
    includesList && t('today.unreadableList'),
  ]
    .filter(Boolean)
    .join(' ');
  if (message === '') {
    return null;
  }
  return (
    <Notice
      isError
      message={message}
      action={{
        label: t('common.ok'),
        onPress: () => void quarantineStore.acknowledgeReport().catch(console.error),
      }}
    />
  );
}
