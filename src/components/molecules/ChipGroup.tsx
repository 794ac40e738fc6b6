import { Chip } from '../atoms/Chip';
import { Row } from '../atoms/Row';

export type Option<Value> = { value: Value; label: string; description?: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

/** A single choice among a few short options. `label` is for screen readers. */
export function ChipGroup<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <Row canWrap role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
