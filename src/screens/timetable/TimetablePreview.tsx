import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { Section } from '../../components/molecules/Section';
import { getGahName } from '../../features/calendar/parsiNames';
import { buildDaySchedule } from '../../features/times/daySchedule';
import { useCityTimeFormatter, useToday } from '../../hooks/useClock';
import { useScheduleOptions } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { Timetable } from '../../types/times';
import { FallbackNotice } from '../shared/TimetableNotice';

/** Today's Gah starts under `timetable`, which need not be saved. */
export function TimetablePreview({ timetable }: { timetable: Timetable }) {
  const t = useTranslator();
  const formatTime = useCityTimeFormatter();
  const schedule = buildDaySchedule(useToday(), { ...useScheduleOptions(), timetable });
  if (schedule.gahs.length === 0) {
    return null;
  }
  return (
    <Section title={t('timetable.previewTitle')}>
      <FallbackNotice schedule={schedule} />
      <Card fill="surfaceRaised" style={styles.card}>
        {schedule.gahs.map(({ id, startMs }) => (
          <Row key={id} accessible canWrap style={styles.row}>
            <AppText>{getGahName(id, t)}</AppText>
            <AppText variant="bodyStrong">{formatTime(startMs)}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { justifyContent: 'space-between', rowGap: 0 },
});
