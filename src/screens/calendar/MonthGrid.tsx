import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Row } from '../../components/atoms/Row';
import { WEEKDAY_IDS } from '../../features/calendar/dateFormat';
import { getWeekdayIndex } from '../../features/calendar/isoDate';
import type { CalendarDay } from '../../features/calendarPage/calendarDays';
import { DAYS_PER_WEEK } from '../../features/calendarPage/pageRange';
import { getItemAt } from '../../features/collections';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { IsoDate } from '../../types/calendar';
import { DayCell, type DayProps } from './DayCell';
import { DayMarker, type MarkerKind } from './DayMarker';

export type PageProps = Pick<DayProps, 'onOpen'> & { days: CalendarDay[]; today: IsoDate };

function Legend() {
  const t = useTranslator();
  const { colors } = useTheme();
  const entries: [MarkerKind, string][] = [
    ['festival', t('calendar.legend.festival')],
    ['event', t('calendar.legend.event')],
    ['amas', t('times.moonDays.amas')],
    ['poonam', t('times.moonDays.poonam')],
  ];
  return (
    <Row canWrap aria-hidden style={styles.legend}>
      {entries.map(([kind, label]) => (
        <Row key={kind}>
          <DayMarker kind={kind} />
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
        </Row>
      ))}
      <Row>
        <View style={[styles.tint, { backgroundColor: colors.surfacePressed }]} />
        <AppText variant="label" color="textSecondary">
          {t('calendar.agiaryDay')}
        </AppText>
      </Row>
    </Row>
  );
}

/** The longest line of a Roj name fits its cell at font size 10 on a screen that is 320 wide. */
const SCREEN_WIDTH_PER_FONT_SIZE = 32;
const MAX_NAME_SIZE = 12;

export function MonthGrid({ days, today, ...dayProps }: PageProps) {
  const t = useTranslator();
  const nameSize = Math.min(
    MAX_NAME_SIZE,
    Math.floor(useWindowDimensions().width / SCREEN_WIDTH_PER_FONT_SIZE),
  );
  const leadingCellCount = getWeekdayIndex(getItemAt(days, 0).date);
  const weekCount = Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK);
  return (
    <Card fill="surfaceRaised" style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_IDS.map(weekdayId => (
          <AppText
            key={weekdayId}
            variant="label"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {t(`dates.shortWeekdays.${weekdayId}`)}
          </AppText>
        ))}
      </View>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAY_IDS.map((weekdayId, weekdayIndex) => {
            const day = days[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount];
            // Keyed by position, so that a change of month updates the cells and mounts few.
            return day ? (
              <DayCell
                key={weekdayId}
                day={day}
                isToday={day.date === today}
                nameSize={nameSize}
                {...dayProps}
              />
            ) : (
              <View key={weekdayId} style={styles.column} />
            );
          })}
        </View>
      ))}
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xxs, marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xxs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  legend: {
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  tint: { width: 14, height: 14, borderRadius: 4 },
});
