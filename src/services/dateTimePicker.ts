import type { ComponentType } from 'react';
import type { DateRange } from '../types/calendar';

/** `value` is `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export type PickerRequest = {
  mode: 'date' | 'time';
  value: string;
  /** The dates that date mode offers. A native picker clamps `value` to them. */
  range: DateRange;
  /** Opens Android's calendar on its list of years, for a date that is usually decades away. */
  startsOnYear?: boolean;
};

export type InlinePickerProps = PickerRequest & { onChange(value: string): void };

/** Android opens a system dialog; iOS supplies a control that the app shows in its own sheet. */
export type DateTimePicker =
  | {
      kind: 'dialog';
      /** Resolves to null when cancelled. */ open(request: PickerRequest): Promise<string | null>;
    }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };
