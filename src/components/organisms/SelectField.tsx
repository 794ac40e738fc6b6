import { useState } from 'react';
import { useTranslator } from '../../i18n/useTranslator';
import type { Option } from '../molecules/ChipGroup';
import type { FieldProps } from '../molecules/Field';
import { PickerField } from '../molecules/PickerField';
import { OptionSheet } from './OptionSheet';

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
};

/** A form field whose value is chosen in a sheet. */
export function SelectField<Value>({ options, value, onChange, ...fieldProps }: Props<Value>) {
  const t = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.label ?? t('common.choose');
  return (
    <>
      <PickerField {...fieldProps} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
