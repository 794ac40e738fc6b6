import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ArrowButton } from '../../components/atoms/ArrowButton';
import { Button } from '../../components/atoms/Button';
import { Row } from '../../components/atoms/Row';
import { WEEKDAY_IDS } from '../../features/calendar/dateFormat';
import { addDays, getWeekdayIndex, isInRange, SELECTABLE_RANGE } from '../../features/calendar/isoDate';
import { getItemAt } from '../../features/collections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';

type Props = { date: IsoDate; onChangeDate(date: IsoDate): void };

function DayArrow({ date, direction, onChangeDate }: Props & { direction: 'left' | 'right' }) {
  const t = useTranslator();
  const weekdayId = getItemAt(WEEKDAY_IDS, getWeekdayIndex(date));
  return (
    <ArrowButton
      direction={direction}
      label={t(direction === 'left' ? 'times.day.previous' : 'times.day.next')}
      caption={t(`dates.shortWeekdays.${weekdayId}`)}
      isDisabled={!isInRange(date, SELECTABLE_RANGE)}
      onPress={() => onChangeDate(date)}
    />
  );
}

/** The arrows are in the footer, so that a user can step through days with their times in view. */
export function DayFooter({ date, onChangeDate }: Props) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const hasIcon = useWindowDimensions().fontScale < LARGE_FONT_SCALE;
  return (
    <Row>
      <DayArrow date={addDays(date, -1)} direction="left" onChangeDate={onChangeDate} />
      <View style={styles.button}>
        <Button
          icon={hasIcon ? Plus : undefined}
          label={t('events.add')}
          onPress={() => navigation.navigate('EventEditor', { initialValues: { date } })}
        />
      </View>
      <DayArrow date={addDays(date, 1)} direction="right" onChangeDate={onChangeDate} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
