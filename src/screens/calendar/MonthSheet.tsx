import { useState } from 'react';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { TextField } from '../../components/molecules/TextField';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/organisms/Sheet';
import { formatDate } from '../../features/calendar/dateFormat';
import { buildIsoDate, getMonth, getYear, SELECTABLE_RANGE } from '../../features/calendar/isoDate';
import { parseYear } from '../../features/calendar/yearLookup';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';

type Props = { date: IsoDate; onSelect(date: IsoDate): void; onClose(): void };

const MIN_YEAR = getYear(SELECTABLE_RANGE.startDate);
const MAX_YEAR = getYear(SELECTABLE_RANGE.endDate);

function listMonthOptions(t: Translator) {
  return Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(buildIsoDate(MIN_YEAR, index + 1, 1), 'shortMonth', t),
  }));
}

export function MonthSheet({ date, onSelect, onClose }: Props) {
  const t = useTranslator();
  const [month, setMonth] = useState(getMonth(date));
  const [yearText, setYearText] = useState(String(getYear(date)));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const year = parseYear(yearText);
  const isYearValid = year >= MIN_YEAR && year <= MAX_YEAR;

  function submitMonth(): void {
    setHasSubmitted(true);
    if (isYearValid) {
      onClose();
      onSelect(buildIsoDate(year, month, 1));
    }
  }

  return (
    <Sheet title={t('calendar.monthSheet.title')} onClose={onClose}>
      <Field label={t('dates.fields.month')}>
        <ChipGroup
          label={t('dates.fields.month')}
          options={listMonthOptions(t)}
          value={month}
          onChange={setMonth}
        />
      </Field>
      <TextField
        label={t('dates.fields.year')}
        value={yearText}
        onChangeText={setYearText}
        onSubmitEditing={submitMonth}
        inputMode="numeric"
        selectTextOnFocus
        error={
          hasSubmitted && !isYearValid
            ? t('calendar.monthSheet.yearError', { minYear: MIN_YEAR, maxYear: MAX_YEAR })
            : undefined
        }
      />
      <Button label={t('calendar.monthSheet.confirm')} onPress={submitMonth} />
    </Sheet>
  );
}
