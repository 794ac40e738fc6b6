import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslator } from '../../i18n/useTranslator';
import { Icon } from '../atoms/Icon';
import { Field, type FieldProps } from './Field';
import { ListRow } from './ListRow';

type Props = FieldProps & { valueText: string; icon?: LucideIcon; onPress(): void };

/** A form field that shows its value and opens a picker. */
export function PickerField({ valueText, icon = ChevronDown, onPress, ...fieldProps }: Props) {
  const t = useTranslator();
  return (
    <Field {...fieldProps}>
      <ListRow
        aria-label={t('common.labelAndValue', { label: fieldProps.label, value: valueText })}
        title={valueText}
        trailing={<Icon icon={icon} />}
        onPress={onPress}
      />
    </Field>
  );
}
