import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { getSunsetMs, type DaySchedule } from '../../features/times/daySchedule';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';

const ICONS = { sunrise: Sunrise, sunset: Sunset };

function SunTime({ kind, instantMs }: { kind: 'sunrise' | 'sunset'; instantMs: number }) {
  const t = useTranslator();
  const timeText = useCityTimeFormatter()(instantMs);
  return (
    <Row accessible role="group" aria-label={t(`times.sun.${kind}.withTime`, { time: timeText })}>
      <Icon icon={ICONS[kind]} color="accent" size={28} />
      <View>
        <AppText variant="secondary" color="textSecondary">
          {t(`times.sun.${kind}.name`)}
        </AppText>
        <AppText variant="heading">{timeText}</AppText>
      </View>
    </Row>
  );
}

/** The sunrise beside the sunset. `schedule` must not be a polar day. */
export function SunTimes({ schedule }: { schedule: DaySchedule }) {
  return (
    <Row canWrap style={styles.row}>
      <SunTime kind="sunrise" instantMs={schedule.startMs} />
      <SunTime kind="sunset" instantMs={getSunsetMs(schedule)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-around' } });
