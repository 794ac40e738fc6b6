import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { WEEKDAY_IDS } from '../../features/calendar/dateFormat';
import { getWeekdayIndex } from '../../features/calendar/isoDate';
import { formatMahOrGathas } from '../../features/calendar/parsiNames';
import { isMahStart, type CalendarDay } from '../../features/calendarPage/calendarDays';
import { DAYS_PER_WEEK } from '../../features/calendarPage/pageRange';
import { getItemAt } from '../../features/collections';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { IsoDate } from '../../types/calendar';
import { DayCell, type DayProps } from './DayCell';

export type PageProps = Pick<DayProps, 'onOpen'> & { days: CalendarDay[]; today: IsoDate };

/** At this ratio, the longest line of a Roj name leaves a gap to the next cell's. */
const SCREEN_WIDTH_PER_FONT_SIZE = 34;
const MAX_NAME_SIZE = 13;
/** On a narrower screen the names cannot shrink further, so the cells take the room of the margin. */
const MIN_WIDTH_FOR_MARGIN = SCREEN_WIDTH_PER_FONT_SIZE * typography.cell.fontSize;

function computeNameSize(screenWidth: number): number {
  return Math.min(
    MAX_NAME_SIZE,
    Math.max(typography.cell.fontSize, screenWidth / SCREEN_WIDTH_PER_FONT_SIZE),
  );
}

/** Splits a month into rows of seven, with undefined before its first day and after its last. */
function listWeeks(days: CalendarDay[]): (CalendarDay | undefined)[][] {
  const leadingCellCount = getWeekdayIndex(getItemAt(days, 0).date);
  return Array.from({ length: Math.ceil((leadingCellCount + days.length) / DAYS_PER_WEEK) }, (_, weekIndex) =>
    WEEKDAY_IDS.map((_id, weekdayIndex) => days[weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount]),
  );
}

/** Names the Mah above its first day. It is wider than a cell, so it extends towards the middle of the week. */
function MahLabel({ day: { date, parsiDate } }: { day: CalendarDay }) {
  const t = useTranslator();
  const { colors } = useTheme();
  const columnIndex = getWeekdayIndex(date);
  const anchor =
    columnIndex < DAYS_PER_WEEK / 2
      ? ({ left: `${(100 * columnIndex) / DAYS_PER_WEEK}%`, borderBottomLeftRadius: 0 } as const)
      : ({
          right: `${100 - (100 * (columnIndex + 1)) / DAYS_PER_WEEK}%`,
          borderBottomRightRadius: 0,
        } as const);
  return (
    <View aria-hidden style={[styles.mahLabel, anchor, { backgroundColor: colors.accentFill }]}>
      <AppText variant="label" color="onAccentFill" allowFontScaling={false}>
        {formatMahOrGathas(parsiDate, t)}
      </AppText>
    </View>
  );
}

export function MonthGrid({ days, today, onOpen }: PageProps) {
  const t = useTranslator();
  const { width } = useWindowDimensions();
  const nameSize = computeNameSize(width);
  return (
    <Card fill="surfaceRaised" style={[styles.grid, width < MIN_WIDTH_FOR_MARGIN && styles.wideGrid]}>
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
      {listWeeks(days).map((week, weekIndex) => {
        const mahStarts = week.filter(day => day !== undefined).filter(day => isMahStart(day.parsiDate));
        return (
          <View key={weekIndex} style={[styles.week, mahStarts.length > 0 && styles.labelledWeek]}>
            {week.map((day, weekdayIndex) =>
              day ? (
                <DayCell
                  key={weekdayIndex}
                  day={day}
                  isToday={day.date === today}
                  nameSize={nameSize}
                  onOpen={onOpen}
                />
              ) : (
                <View key={weekdayIndex} style={styles.column} />
              ),
            )}
            {mahStarts.map(day => (
              <MahLabel key={day.date} day={day} />
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xxs, marginHorizontal: -spacing.xs, paddingHorizontal: spacing.xxs },
  wideGrid: { marginHorizontal: -spacing.sm, paddingHorizontal: 2 },
  week: { flexDirection: 'row' },
  labelledWeek: { paddingTop: typography.label.lineHeight + 2 },
  column: { flex: 1 },
  mahLabel: { position: 'absolute', top: 0, paddingHorizontal: spacing.xs, borderRadius: radius.sm },
});
