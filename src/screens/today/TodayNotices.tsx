import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useStore } from 'zustand';
import { Notice } from '../../components/molecules/Notice';
import { getUtcOffsetMs } from '../../features/calendar/timeZone';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockValue, useDeviceTimeZone } from '../../hooks/useClock';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';

export function CityNotice() {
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
        message={`These are the date and times in ${city.name}. Choose your city to see your own.`}
        action={{ label: 'Choose my city', onPress }}
      />
    );
  }
  if (isInOtherZone) {
    return (
      <Notice
        icon={Globe}
        message={`Showing ${city.name} time. Your phone is in another time zone.`}
        action={{ label: 'Change city', onPress }}
      />
    );
  }
  return null;
}

export function QuarantineNotice() {
  const t = useTranslator();
  const { quarantineStore } = useRuntime();
  const { eventCount, includesSettings } = useStore(quarantineStore);
  if (eventCount === 0 && !includesSettings) {
    return null;
  }
  const message = [
    eventCount > 0 && t('today.unreadableEvents', { count: eventCount }),
    includesSettings &&
      'Your settings could not be read and were reset. Please check them, and your festival reminders.',
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Notice
      isError
      message={message}
      action={{ label: 'OK', onPress: () => void quarantineStore.acknowledgeReport().catch(console.error) }}
    />
  );
}
