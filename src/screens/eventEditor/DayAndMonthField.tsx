import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/atoms/Chip';
import type { FieldProps } from '../../components/molecules/Field';
import { PickerField } from '../../components/molecules/PickerField';
import { Sheet } from '../../components/organisms/Sheet';
import { formatDate } from '../../features/calendar/dateFormat';
import { buildIsoDate, getDayOfMonth, getMonth, listDates } from '../../features/calendar/isoDate';
import { useTranslator } from '../../i18n/useTranslator';
import { spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';

type GridProps = {
  dates: IsoDate[];
  columnCount: number;
  formatLabel(date: IsoDate): string;
  onPick(date: IsoDate): void;
};

const LEAP_YEAR = 2000;
const MONTH_START_DATES = Array.from({ length: 12 }, (_, index) => buildIsoDate(LEAP_YEAR, index + 1, 1));

function listMonthDates(startDate: IsoDate): IsoDate[] {
  return listDates({ startDate, endDate: buildIsoDate(LEAP_YEAR, getMonth(startDate) + 1, 0) });
}

function DateGrid({ dates, columnCount, formatLabel, onPick }: GridProps) {
  return (
    <View style={styles.grid}>
      {dates.map(date => (
        <View key={date} style={[styles.cell, { minWidth: `${100 / columnCount}%` }]}>
          <Chip label={formatLabel(date)} onPress={() => onPick(date)} />
        </View>
      ))}
    </View>
  );
}

/** Asks for the month and then for one of its days. The platforms' date pickers always ask for a year. */
function DayAndMonthSheet({ onPick, onClose }: { onPick(date: IsoDate): void; onClose(): void }) {
  const t = useTranslator();
  const [monthStartDate, setMonthStartDate] = useState<IsoDate | null>(null);
  if (monthStartDate === null) {
    return (
      <Sheet title={t('editor.noYear.chooseMonth')} onClose={onClose}>
        <DateGrid
          dates={MONTH_START_DATES}
          columnCount={2}
          formatLabel={date => formatDate(date, 'month', t)}
          onPick={setMonthStartDate}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('editor.noYear.chooseDay', { month: formatDate(monthStartDate, 'month', t) })}
      onClose={onClose}
    >
      <DateGrid
        dates={listMonthDates(monthStartDate)}
        columnCount={4}
        formatLabel={date => String(getDayOfMonth(date))}
        onPick={onPick}
      />
    </Sheet>
  );
}

type Props = FieldProps & { value: IsoDate | null; onChange(date: IsoDate): void };

/** The year of `value`, and of the date that `onChange` receives, has no meaning. */
export function DayAndMonthField({ value, onChange, ...fieldProps }: Props) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);

  function pickDate(date: IsoDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarDays}
        valueText={value === null ? t('common.choose') : formatDate(value, 'dayAndMonth', t)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DayAndMonthSheet onPick={pickDate} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
});
