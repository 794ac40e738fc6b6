import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/atoms/Pill';
import { ListRow } from '../../components/molecules/ListRow';
import { formatNamedDay, getGahName } from '../../features/calendar/parsiNames';
import { findRojInvocation, getGahDedication } from '../../features/prayers/prayerCatalog';
import { joinDetails } from '../../features/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useCurrentGah, useCurrentSchedule } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { NamedDay } from '../../types/calendar';
import type { Gah } from '../../types/times';
import { PrayerRow } from '../shared/PrayerRow';

function GahDedicationRow({ gah }: { gah: Gah }) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  return (
    <PrayerRow
      isHighlighted
      prayer={getGahDedication(gah.id)}
      subtitle={joinDetails(
        gah.id === 'secondHavan' && getGahName(gah.id, t),
        t('prayers.current.gahEnd', { time: formatTime(gah.endMs) }),
      )}
      status={<Pill label={t('common.now')} />}
    />
  );
}

/** A Gatha day has no invocation, so its row opens the page that names its prayers. */
function DayInvocationRow({ day }: { day: NamedDay }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const invocation = day.kind === 'roj' ? findRojInvocation(day.rojIndex) : undefined;
  const todayPill = <Pill label={t('dates.today')} tone="neutral" />;
  return invocation ? (
    <PrayerRow prayer={invocation} status={todayPill} />
  ) : (
    <ListRow
      title={formatNamedDay(day, t)}
      subtitle={t('prayers.current.dayPrayers')}
      status={todayPill}
      onPress={() => navigation.navigate('RojDetail', { day })}
    />
  );
}

/** The dedication of the running Gah and the invocation of the running Roj. */
export function CurrentPrayers() {
  const { parsiDate } = useCurrentSchedule();
  const gah = useCurrentGah();
  return (
    <View style={styles.rows}>
      {gah && <GahDedicationRow gah={gah} />}
      <DayInvocationRow day={parsiDate} />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.xs, marginTop: spacing.md } });
