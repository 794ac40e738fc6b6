import { useState } from 'react';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { TextField } from '../../components/molecules/TextField';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/organisms/Sheet';
import { formatDate } from '../../features/calendar/dateFormat';
import { buildIsoDate, getMonth, getYear, SELECTABLE_RANGE } from '../../features/calendar/isoDate';
import { findMonthInYear, SELECTABLE_PARSI_YEARS } from '../../features/calendar/yearLookup';
import { useSetting } from '../../hooks/useSettings';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';

type Props = { date: IsoDate; onSelect(date: IsoDate): void; onClose(): void };

const YEAR_LIMITS = {
  minYear: getYear(SELECTABLE_RANGE.startDate),
  maxYear: getYear(SELECTABLE_RANGE.endDate),
  minParsiYear: SELECTABLE_PARSI_YEARS.min,
  maxParsiYear: SELECTABLE_PARSI_YEARS.max,
};

function listMonthOptions(t: Translator) {
  return Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(buildIsoDate(YEAR_LIMITS.minYear, index + 1, 1), 'shortMonth', t),
  }));
}

export function MonthSheet({ date, onSelect, onClose }: Props) {
  const t = useTranslator();
  const reckoning = useSetting('reckoning');
  const [month, setMonth] = useState(getMonth(date));
  const [yearText, setYearText] = useState(String(getYear(date)));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const monthDate = findMonthInYear(month, yearText, reckoning);

  function submitMonth(): void {
    setHasSubmitted(true);
    if (monthDate !== null) {
      onClose();
      onSelect(monthDate);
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
        hint={t('dates.fields.yearHint')}
        value={yearText}
        onChangeText={setYearText}
        onSubmitEditing={submitMonth}
        inputMode="numeric"
        selectTextOnFocus
        error={hasSubmitted && monthDate === null ? t('dates.fields.yearError', YEAR_LIMITS) : undefined}
      />
      <Button label={t('calendar.monthSheet.confirm')} onPress={submitMonth} />
    </Sheet>
  );
}
