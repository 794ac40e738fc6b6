import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatDuration } from '../../features/calendar/clockTime';
import { formatGahTitle } from '../../features/calendar/parsiNames';
import { formatList } from '../../features/text';
import type { DaySchedule } from '../../features/times/daySchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter, useNowMs } from '../../hooks/useClock';
import { useCurrentGah } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { Gah } from '../../types/times';
import { ParsiDateHeading } from '../shared/ParsiDateHeading';
import { DayArc } from './DayArc';

function Countdown({ endMs }: { endMs: number }) {
  const t = useTranslator();
  const duration = formatDuration(endMs - useNowMs(), t);
  return <Pill label={t('today.gah.remaining', { duration })} />;
}

function CurrentGah({ schedule, gah }: { schedule: DaySchedule; gah: Gah }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const formatTime = useCityTimeFormatter();
  const title = formatGahTitle(gah.id, t);
  const endText = t('today.gah.end', { time: formatTime(gah.endMs) });
  return (
    <Touchable
      aria-label={formatList([title, endText], t)}
      accessibilityHint={t('today.gah.hint')}
      onPress={() => navigation.navigate('Times')}
      style={styles.gah}
      pressedStyle={styles.pressed}
    >
      <DayArc schedule={schedule} currentGah={gah} />
      <Row canWrap style={styles.summary}>
        <View style={styles.text}>
          <AppText variant="heading" color="onBrandFill">
            {title}
          </AppText>
          <AppText color="onBrandFill">{endText}</AppText>
        </View>
        <Countdown endMs={gah.endMs} />
      </Row>
    </Touchable>
  );
}

export function TodayHero({ schedule }: { schedule: DaySchedule }) {
  const t = useTranslator();
  const gah = useCurrentGah();
  return (
    <HeroCard gahId={gah?.id}>
      <ParsiDateHeading parsiDate={schedule.parsiDate} />
      {gah ? (
        <CurrentGah schedule={schedule} gah={gah} />
      ) : (
        <AppText variant="bodyStrong" color="onBrandFill">
          {t('times.unavailable.title')}
        </AppText>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  gah: { gap: spacing.xxs },
  pressed: { opacity: 0.7 },
  summary: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
