import { SELECTABLE_RANGE } from '../../src/features/calendar/isoDate';
import type { InlinePickerProps } from '../../src/services/dateTimePicker';

export function BrowserDateTimePicker({ mode, value, onChange }: InlinePickerProps) {
  return (
    <input
      className="picker"
      aria-label="Picker value"
      type={mode}
      required
      min={mode === 'date' ? SELECTABLE_RANGE.startDate : undefined}
      max={mode === 'date' ? SELECTABLE_RANGE.endDate : undefined}
      defaultValue={value}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}
