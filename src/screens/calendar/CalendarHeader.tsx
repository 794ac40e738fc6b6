import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { ArrowButton } from '../../components/atoms/ArrowButton';
import { Chevron } from '../../components/atoms/Chevron';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { listDates } from '../../features/calendar/isoDate';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatWithReckoning } from '../../features/calendar/parsiNames';
import { formatMahSpan, listEventReckonings } from '../../features/calendarPage/calendarDays';
import { formatPageTitle, getPageRange, hasPage, type PageUnit } from '../../features/calendarPage/pageRange';
import { useEvents } from '../../hooks/useEvents';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { DateRange, IsoDate } from '../../types/calendar';
import { MonthSheet } from './MonthSheet';

type Props = {
  date: IsoDate;
  unit: PageUnit;
  onChangeUnit(unit: PageUnit): void;
  onChangeDate(date: IsoDate): void;
  onStep(pageCount: number): void;
};

const PAGE_UNITS: PageUnit[] = ['month', 'week'];

/** Names the reckoning of the page, unless the setting and all events are Shenshai. */
function useMahSpan(range: DateRange): string {
  const t = useTranslator();
  const reckoning = useSetting('reckoning');
  const events = useEvents();
  const isAllShenshai = [reckoning, ...listEventReckonings(events)].every(value => value === 'shenshai');
  const days = listDates(range).map(date => ({ parsiDate: convertToParsiDate(date, reckoning) }));
  const mahSpan = formatMahSpan(days, t);
  return isAllShenshai ? mahSpan : formatWithReckoning(mahSpan, reckoning, t);
}

export function CalendarHeader({ date, unit, onChangeUnit, onChangeDate, onStep }: Props) {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mahSpan = useMahSpan(getPageRange(date, unit));
  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint={t('calendar.monthSheet.openHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.titleButton}
      >
        <Row>
          <AppText
            accessibilityLiveRegion="polite"
            variant={unit === 'month' ? 'title' : 'heading'}
            color="brand"
            style={styles.title}
          >
            {formatPageTitle(date, unit, t)}
          </AppText>
          <Chevron color="brand" direction="down" />
        </Row>
        <AppText variant="secondaryStrong" color="accent">
          {mahSpan}
        </AppText>
      </Touchable>
      <Row canWrap style={styles.controls}>
        <ChipGroup
          label={t('calendar.unitLabel')}
          options={PAGE_UNITS.map(value => ({ value, label: t(`calendar.units.${value}.name`) }))}
          value={unit}
          onChange={onChangeUnit}
        />
        <Row>
          <ArrowButton
            direction="left"
            label={t(`calendar.units.${unit}.previous`)}
            isDisabled={!hasPage(date, -1, unit)}
            onPress={() => onStep(-1)}
          />
          <ArrowButton
            direction="right"
            label={t(`calendar.units.${unit}.next`)}
            isDisabled={!hasPage(date, 1, unit)}
            onPress={() => onStep(1)}
          />
        </Row>
      </Row>
      {isSheetOpen && (
        <MonthSheet date={date} onSelect={onChangeDate} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: -spacing.xxs },
  titleButton: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radius.sm },
  title: { flexShrink: 1 },
  controls: { justifyContent: 'space-between' },
});
