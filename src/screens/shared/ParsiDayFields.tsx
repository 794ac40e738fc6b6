import { ChipGroup, type Option } from '../../components/molecules/ChipGroup';
import { Field } from '../../components/molecules/Field';
import { SelectField } from '../../components/organisms/SelectField';
import { RECKONING_NAMES } from '../../data/names';
import { MAH_COUNT, ROJ_COUNT } from '../../features/calendar/parsiDate';
import { formatNamedDay, getDayName, getMahName } from '../../features/calendar/parsiNames';
import { getMaxGathaIndex } from '../../features/events/eventDay';
import { useSetting } from '../../hooks/useSettings';
import { RECKONINGS, type NameScript, type ParsiDay, type Reckoning } from '../../types/calendar';

type Props = { value: ParsiDay; reckoning: Reckoning; error?: string; onChange(day: ParsiDay): void };

const RECKONING_OPTIONS = RECKONINGS.map(value => ({ value, label: RECKONING_NAMES[value] }));

function buildIndexOptions(count: number, getLabel: (index: number) => string): Option<number>[] {
  return Array.from({ length: count }, (_, offset) => ({ value: offset + 1, label: getLabel(offset + 1) }));
}

export function listRojOptions(script: NameScript): Option<number>[] {
  return buildIndexOptions(ROJ_COUNT, rojIndex => getDayName({ kind: 'roj', rojIndex }, script));
}

/** The Gatha days follow the 30 Roj in the same list. A Gatha day has no Mah field. */
export function ParsiDayFields({ value, reckoning, error, onChange }: Props) {
  const script = useSetting('nameScript');
  const gathaOptions = buildIndexOptions(getMaxGathaIndex(reckoning), gathaIndex =>
    formatNamedDay({ kind: 'gatha', gathaIndex }, script),
  ).map(option => ({ ...option, value: ROJ_COUNT + option.value }));

  function selectDay(dayIndex: number): void {
    onChange(
      dayIndex > ROJ_COUNT
        ? { kind: 'gatha', gathaIndex: dayIndex - ROJ_COUNT }
        : { kind: 'roj', rojIndex: dayIndex, mahIndex: value.kind === 'roj' ? value.mahIndex : 1 },
    );
  }

  return (
    <>
      <SelectField
        label="Roj"
        error={error}
        options={[...listRojOptions(script), ...gathaOptions]}
        value={value.kind === 'roj' ? value.rojIndex : ROJ_COUNT + value.gathaIndex}
        onChange={selectDay}
      />
      {value.kind === 'roj' && (
        <SelectField
          label="Mah"
          options={buildIndexOptions(MAH_COUNT, mahIndex => getMahName(mahIndex, script))}
          value={value.mahIndex}
          onChange={mahIndex => onChange({ ...value, mahIndex })}
        />
      )}
    </>
  );
}

export function ReckoningField(props: { value: Reckoning; onChange(reckoning: Reckoning): void }) {
  return (
    <Field label="Reckoning">
      <ChipGroup label="Reckoning" options={RECKONING_OPTIONS} {...props} />
    </Field>
  );
}
