import type { Day } from '@kvadrat/core/local';

export interface DatePickerProps {
  /** What a screen reader calls it. */
  label: string;
  value: Day;
  onChange: (day: Day) => void;
}
