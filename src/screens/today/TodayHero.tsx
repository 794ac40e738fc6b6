import { StyleSheet, View } from 'react-native';
import { LAMP } from '../../assets/artwork/lamp';
import { AppText } from '../../components/atoms/AppText';
import { Artwork } from '../../components/atoms/Artwork';
import { Pill } from '../../components/atoms/Pill';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import { HeroCard } from '../../components/organisms/HeroCard';
import { formatGahTitle } from '../../features/calendar/parsiNames';
import { findLeadingFestival, getDayMood } from '../../features/festivals/festivalMood';
import { formatList } from '../../features/text';
import type { DaySchedule } from '../../features/times/daySchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useCurrentGah } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { FestivalOccurrence } from '../../types/festival';
import type { Gah } from '../../types/times';
import { ParsiDateHeading } from '../shared/ParsiDateHeading';
import { useRemainingText } from '../shared/useRemainingText';
import { DayArc } from './DayArc';
import { FestivalBanner } from './FestivalBanner';

function Countdown({ endMs }: { endMs: number }) {
  const remainingText = useRemainingText(endMs);
  return <Pill label={remainingText} />;
}

function CurrentGah({ schedule, gah, hasLamp }: { schedule: DaySchedule; gah: Gah; hasLamp: boolean }) {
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
      <View style={styles.scene}>
        <DayArc schedule={schedule} currentGah={gah} />
        {hasLamp && <Artwork drawing={LAMP} style={styles.lamp} />}
      </View>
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

export function TodayHero({
  schedule,
  festivals,
}: {
  schedule: DaySchedule;
  festivals: FestivalOccurrence[];
}) {
  const t = useTranslator();
  const gah = useCurrentGah();
  const festival = findLeadingFestival(festivals);
  const mood = getDayMood(festivals);
  return (
    <HeroCard gahId={gah?.id} mood={mood}>
      {festival && <FestivalBanner festival={festival} isJoyful={mood === 'joyful'} />}
      <ParsiDateHeading parsiDate={schedule.parsiDate} />
      {gah ? (
        <CurrentGah schedule={schedule} gah={gah} hasLamp={mood === 'ordinary'} />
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
  scene: { flexDirection: 'row', alignItems: 'flex-end' },
  // The drawing has empty space at its sides.
  lamp: { width: '36%', marginTop: -spacing.sm, marginLeft: -spacing.xs, marginRight: -spacing.md },
  pressed: { opacity: 0.7 },
  summary: { justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
