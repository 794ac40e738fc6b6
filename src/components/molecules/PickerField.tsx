import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Icon } from '../atoms/Icon';
import { Field, type FieldProps } from './Field';
import { ListRow } from './ListRow';

type Props = FieldProps & { valueText: string; icon?: LucideIcon; onPress(): void };

/** A form field that shows its value and opens a picker. */
export function PickerField({ valueText, icon = ChevronDown, onPress, ...fieldProps }: Props) {
  return (
    <Field {...fieldProps}>
      <ListRow
        aria-label={`${fieldProps.label}: ${valueText}`}
        title={valueText}
        trailing={<Icon icon={icon} />}
        onPress={onPress}
      />
    </Field>
  );
}
