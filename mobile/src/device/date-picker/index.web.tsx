import type { ReactElement } from 'react';

import type { DatePickerProps } from './types';

export function DatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max="9999-12-31"
      onChange={(event) => onChange(event.target.value)}
      className="min-h-12 w-full min-w-0 rounded-lg border-[1.5px] border-solid border-line bg-well px-2 font-regular text-[16px] text-ink"
      style={{ colorScheme: 'light dark' }}
    />
  );
}
