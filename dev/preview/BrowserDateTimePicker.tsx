import type { InlinePickerProps } from '../../src/services/dateTimePicker';

export function BrowserDateTimePicker({ mode, value, range, onChange }: InlinePickerProps) {
  return (
    <input
      className="picker"
      aria-label="Picker value"
      type={mode}
      required
      min={mode === 'date' ? range.startDate : undefined}
      max={mode === 'date' ? range.endDate : undefined}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
