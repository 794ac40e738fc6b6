import { useState } from 'react';
import { ChipGroup, type Option } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { SelectField } from '../../components/organisms/SelectField';
import { MAH_COUNT, ROJ_COUNT } from '../../features/calendar/parsiDate';
import { formatNamedDay, getDayName, getMahName, getReckoningName } from '../../features/calendar/parsiNames';
import { getMaxGathaIndex } from '../../features/events/eventDay';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { RECKONINGS, type ParsiDay, type Reckoning } from '../../types/calendar';

type Props = { value: ParsiDay; reckoning: Reckoning; error?: string; onChange(day: ParsiDay): void };

function buildIndexOptions(count: number, getLabel: (index: number) => string): Option<number>[] {
  return Array.from({ length: count }, (_, offset) => ({ value: offset + 1, label: getLabel(offset + 1) }));
}

export function listRojOptions(t: Translator): Option<number>[] {
  return buildIndexOptions(ROJ_COUNT, rojIndex => getDayName({ kind: 'roj', rojIndex }, t));
}

/** The Gatha days follow the 30 Roj in the same list. A Gatha day has no Mah field; the Mah returns with a Roj. */
export function ParsiDayFields({ value, reckoning, error, onChange }: Props) {
  const t = useTranslator();
  const [lastMahIndex, setLastMahIndex] = useState(1);
  const gathaOptions = buildIndexOptions(getMaxGathaIndex(reckoning), gathaIndex =>
    formatNamedDay({ kind: 'gatha', gathaIndex }, t),
  ).map(option => ({ ...option, value: ROJ_COUNT + option.value }));

  function selectDay(dayIndex: number): void {
    const mahIndex = value.kind === 'roj' ? value.mahIndex : lastMahIndex;
    setLastMahIndex(mahIndex);
    onChange(
      dayIndex > ROJ_COUNT
        ? { kind: 'gatha', gathaIndex: dayIndex - ROJ_COUNT }
        : { kind: 'roj', rojIndex: dayIndex, mahIndex },
    );
  }

  return (
    <>
      <SelectField
        label={t('dates.fields.roj')}
        error={error}
        options={[...listRojOptions(t), ...gathaOptions]}
        value={value.kind === 'roj' ? value.rojIndex : ROJ_COUNT + value.gathaIndex}
        onChange={selectDay}
      />
      {value.kind === 'roj' && (
        <SelectField
          label={t('dates.fields.mah')}
          options={buildIndexOptions(MAH_COUNT, mahIndex => getMahName(mahIndex, t))}
          value={value.mahIndex}
          onChange={mahIndex => onChange({ ...value, mahIndex })}
        />
      )}
    </>
  );
}

export function ReckoningField(props: { value: Reckoning; onChange(reckoning: Reckoning): void }) {
  const t = useTranslator();
  const options = RECKONINGS.map(value => ({ value, label: getReckoningName(value, t) }));
  return (
    <Field label={t('settings.names.reckoning')}>
      <ChipGroup label={t('settings.names.reckoning')} options={options} {...props} />
    </Field>
  );
}
