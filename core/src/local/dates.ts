import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './language';

export const TIME_ZONE = 'Europe/Sarajevo';

/** A calendar day as YYYY-MM-DD: the same day wherever it is read, and sortable as text. */
export type Day = string;

const toDay = (date: Date): Day => formatISO(date, { representation: 'date' });

/** The day that it is in Sarajevo at that moment. */
export function sarajevoDay(moment: Date | string): Day {
  return toDay(new TZDate(new Date(moment), TIME_ZONE));
}

export function daysAfter(day: Day, days: number): Day {
  return toDay(addDays(parseISO(day), days));
}

export function monthsAfter(day: Day, months: number): Day {
  return toDay(addMonths(parseISO(day), months));
}

const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "05.07.2026." or "5 Jul 2026". */
export function formatDay(day: Day, language: Language): string {
  const [year, month, date] = day.split('-');
  return language === 'bs'
    ? `${date}.${month}.${year}.`
    : `${Number(date)} ${ENGLISH_MONTHS[Number(month) - 1]} ${year}`;
}
