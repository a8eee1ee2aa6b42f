import { day } from '../api';
import type { Day } from '../local';

/** Reads a day typed first, as in "5.7.2026." or "05/07/2026". Anything else gives null. */
export function parseTypedDay(typed: string): Day | null {
  const [, date = '', month = '', year] =
    /^(\d{1,2})[./-] ?(\d{1,2})[./-] ?(\d{4})\.?$/.exec(typed.trim()) ?? [];
  const iso = year ? `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}` : typed.trim();
  return day.safeParse(iso).data ?? null;
}
