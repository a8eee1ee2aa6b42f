import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { day } from '../api';
import { daysAfter, formatDay, type Day, type Language } from '../local';

/** A night is named by the day on which it begins, so the check-out day is not one of a stay's. */
export const stayDates = z.object({ check_in: day, check_out: day });
export type StayDates = z.infer<typeof stayDates>;

export function countNights({ check_in, check_out }: StayDates): number {
  return differenceInCalendarDays(parseISO(check_out), parseISO(check_in));
}

export function nightsOf(dates: StayDates): Day[] {
  return Array.from({ length: countNights(dates) }, (_, index) => daysAfter(dates.check_in, index));
}

export function includesNight({ check_in, check_out }: StayDates, night: Day): boolean {
  return check_in <= night && night < check_out;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: Day): number {
  return getISODay(parseISO(date));
}

export function formatStayDates({ check_in, check_out }: StayDates, language: Language): string {
  return `${formatDay(check_in, language)} – ${formatDay(check_out, language)}`;
}
