import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { Touchable } from '../../components/atoms/Touchable';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { SELECTABLE_RANGE } from '../../features/calendar/isoDate';
import { formatPageTitle, getPageRange, type PageUnit } from '../../features/calendarPage/pageRange';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { MonthSheet } from './MonthSheet';

type Props = {
  date: IsoDate;
  mahSpan: string;
  unit: PageUnit;
  onChangeUnit(unit: PageUnit): void;
  onChangeDate(date: IsoDate): void;
  onStep(pageCount: number): void;
};

const PAGE_UNITS: PageUnit[] = ['month', 'week'];

export function CalendarHeader({ date, mahSpan, unit, onChangeUnit, onChangeDate, onStep }: Props) {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startDate, endDate } = getPageRange(date, unit);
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
          <Icon icon={ChevronDown} />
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
          <IconButton
            isRepeatable
            icon={ChevronLeft}
            label={t(`calendar.units.${unit}.previous`)}
            isDisabled={startDate <= SELECTABLE_RANGE.startDate}
            onPress={() => onStep(-1)}
          />
          <IconButton
            isRepeatable
            icon={ChevronRight}
            label={t(`calendar.units.${unit}.next`)}
            isDisabled={endDate >= SELECTABLE_RANGE.endDate}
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
  header: { gap: spacing.sm, marginBottom: spacing.sm },
  titleButton: { minHeight: TOUCH_TARGET_SIZE, borderRadius: radius.sm },
  title: { flexShrink: 1 },
  controls: { justifyContent: 'space-between' },
});
