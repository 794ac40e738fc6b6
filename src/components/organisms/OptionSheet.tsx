import type { Option } from '../molecules/ChipGroup';
import { OptionList } from '../molecules/OptionList';
import { Sheet } from './Sheet';

type Props<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect(value: Value): void;
  onClose(): void;
};

/** A single choice from a list. Selecting an option also closes the sheet. */
export function OptionSheet<Value>({ title, options, value, onSelect, onClose }: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList
        label={title}
        options={options}
        value={value}
        onChange={nextValue => {
          onClose();
          onSelect(nextValue);
        }}
      />
    </Sheet>
  );
}
