import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { Notice } from '../../components/molecules/Notice';
import { Section } from '../../components/molecules/Section';
import { getGahName } from '../../features/calendar/parsiNames';
import { formatPlaceName } from '../../features/cities/cityText';
import { formatList } from '../../features/text';
import { CHOGHADIYA_QUALITIES, SLOTS_PER_HALF_DAY } from '../../features/times/choghadiya';
import { computeMoonPhase } from '../../features/times/moon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useDaySchedule } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import type { Choghadiya, Interval } from '../../types/times';
import { MoonCard } from '../shared/MoonCard';
import { SunTimes } from '../shared/SunTimes';
import { TimetableNotice } from '../shared/TimetableNotice';

function PeriodLine({ name, interval }: { name: string; interval: Interval }) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const startTime = formatTime(interval.startMs);
  const endTime = formatTime(interval.endMs);
  return (
    <Row
      canWrap
      accessible
      role="group"
      aria-label={formatList([name, t('times.period.range', { startTime, endTime })], t)}
      style={styles.line}
    >
      <AppText variant="secondaryStrong">{name}</AppText>
      <AppText variant="secondary" maxFontSizeMultiplier={1.7}>{`${startTime} – ${endTime}`}</AppText>
    </Row>
  );
}

function GoodSlots({ title, slots }: { title: string; slots: Choghadiya[] }) {
  const t = useTranslator();
  return (
    <Card fill="accentSurface">
      <AppText variant="bodyStrong" color="accent">
        {title}
      </AppText>
      {slots
        .filter(slot => CHOGHADIYA_QUALITIES[slot.id] === 'good')
        .map((slot, index) => (
          <PeriodLine key={index} name={t(`times.choghadiyas.${slot.id}`)} interval={slot} />
        ))}
    </Card>
  );
}

/** What a family compares when it chooses a date: the sun, the Gahs, the moon and the good Choghadiyas. */
export function DayTimes({ date }: { date: IsoDate }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const city = useSetting('city');
  const schedule = useDaySchedule(date);
  const { gahs, choghadiyas, startMs, endMs } = schedule;
  const hasSunTimes = gahs.length > 0;
  return (
    <View style={styles.times}>
      <Section
        title={t(city.isOutsideCity ? 'calendar.day.timesNearCity' : 'calendar.day.timesInCity', {
          city: formatPlaceName(city.name, t),
        })}
      >
        {hasSunTimes ? (
          <Card fill="surfaceRaised" style={styles.gahs}>
            <SunTimes schedule={schedule} />
            {gahs.map((gah, index) => (
              <PeriodLine key={index} name={getGahName(gah.id, t)} interval={gah} />
            ))}
          </Card>
        ) : (
          <Notice message={t('times.unavailable.title')} />
        )}
        <TimetableNotice schedule={schedule} />
        <MoonCard date={date} phase={computeMoonPhase((startMs + endMs) / 2)} style={styles.moon} />
      </Section>
      {hasSunTimes && (
        <Section title={t('calendar.day.goodChoghadiyas')}>
          <GoodSlots title={t('calendar.day.byDay')} slots={choghadiyas.slice(0, SLOTS_PER_HALF_DAY)} />
          <GoodSlots title={t('calendar.day.byNight')} slots={choghadiyas.slice(SLOTS_PER_HALF_DAY)} />
          <Button
            variant="text"
            icon={Clock}
            label={t('calendar.day.times')}
            onPress={() => navigation.navigate('Times', { date })}
          />
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { gap: spacing.md, marginTop: spacing.sm },
  gahs: { gap: spacing.sm },
  moon: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  line: { justifyContent: 'space-between', rowGap: 0 },
});
