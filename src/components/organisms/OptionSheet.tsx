import Check from 'lucide-react-native/icons/check';
import { Icon } from '../atoms/Icon';
import type { Option } from '../molecules/ChipGroup';
import { ListRow } from '../molecules/ListRow';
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
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            isHighlighted={isSelected}
            trailing={isSelected && <Icon icon={Check} color="onBrandFill" />}
            onPress={() => {
              onClose();
              onSelect(option.value);
            }}
          />
        );
      })}
    </Sheet>
  );
}
