import { StyleSheet } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { ArrowButton } from '../../components/atoms/ArrowButton';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { formatDate } from '../../features/calendar/dateFormat';
import { addDays, SELECTABLE_RANGE } from '../../features/calendar/isoDate';
import { formatNamedDay } from '../../features/calendar/parsiNames';
import type { DaySchedule } from '../../features/times/daySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { useDateTimePicker } from '../shared/useDateTimePicker';

type Props = { schedule: DaySchedule; onChange(date: IsoDate): void };

export function DayStepper({ schedule: { date, parsiDate }, onChange }: Props) {
  const t = useTranslator();
  const { openPicker, pickerSheet } = useDateTimePicker({
    title: t('times.day.pickerTitle'),
    mode: 'date',
    value: date,
    range: SELECTABLE_RANGE,
    onPick: onChange,
  });
  return (
    <>
      <Row>
        <ArrowButton
          direction="left"
          label={t('times.day.previous')}
          isDisabled={date <= SELECTABLE_RANGE.startDate}
          onPress={() => onChange(addDays(date, -1))}
        />
        <Card accessibilityHint={t('times.day.pickerHint')} onPress={openPicker} style={styles.date}>
          <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.5}>
            {formatDate(date, 'medium', t)}
          </AppText>
          <AppText variant="secondary" color="accent" isCentered maxFontSizeMultiplier={1.5}>
            {formatNamedDay(parsiDate, t)}
          </AppText>
        </Card>
        <ArrowButton
          direction="right"
          label={t('times.day.next')}
          isDisabled={date >= SELECTABLE_RANGE.endDate}
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
      {pickerSheet}
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 1, gap: 0, padding: spacing.xs } });
