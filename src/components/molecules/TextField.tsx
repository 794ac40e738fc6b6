import { Input, type InputProps } from '../atoms/Input';
import { Field, type FieldProps } from './Field';

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
