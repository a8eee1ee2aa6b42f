import { bosnianPlural, formatDay, monthsAfter, type Day, type Localized } from '../local';
import { countNights, includesNight, nightsOf, type StayDates } from './nights';
import type { StayCalendar } from './price-list';

export const MONTHS_AHEAD = 24;

/** The limit of a place whose listing states none. */
export const MOST_GUESTS = 50;

export interface Stay extends StayDates {
  guests: number;
}

export interface StayRefusal {
  code:
    'past' | 'reversed' | 'too_far' | 'too_long' | 'too_many_guests' | 'too_short' | 'unavailable';
  field: keyof Stay;
  text: Localized;
}

export function isBooked({ booked }: StayCalendar, night: Day): boolean {
  return booked.some((dates) => includesNight(dates, night));
}

export function isUnavailable(calendar: StayCalendar, night: Day): boolean {
  return calendar.price_list.closed_dates.includes(night) || isBooked(calendar, night);
}

export function minimumStayText(nights: number): Localized {
  return {
    bs: `Najkraći boravak je ${nights} ${bosnianPlural(nights, 'noć', 'noći', 'noći')}.`,
    en: `The minimum stay is ${nights} ${nights === 1 ? 'night' : 'nights'}.`,
  };
}

export function availabilityRefusal(calendar: StayCalendar, dates: StayDates): StayRefusal | null {
  const night = nightsOf(dates).find((each) => isUnavailable(calendar, each));
  if (!night) return null;
  return {
    code: 'unavailable',
    field: 'check_in',
    text: {
      bs: `Smještaj nije slobodan ${formatDay(night, 'bs')}`,
      en: `The place is not available on ${formatDay(night, 'en')}.`,
    },
  };
}

/** Why this stay cannot be requested, if it cannot. `today` is Sarajevo's. */
export function stayRefusal(calendar: StayCalendar, stay: Stay, today: Day): StayRefusal | null {
  const { max_guests, price_list } = calendar;
  const refusal = (code: StayRefusal['code'], field: keyof Stay, text: Localized): StayRefusal => ({
    code,
    field,
    text,
  });
  if (stay.check_out <= stay.check_in)
    return refusal('reversed', 'check_out', {
      bs: 'Odlazak mora biti poslije dolaska.',
      en: 'Check-out must be after check-in.',
    });
  if (stay.check_in < today)
    return refusal('past', 'check_in', {
      bs: 'Dan dolaska je već prošao.',
      en: 'The check-in day is in the past.',
    });
  if (stay.check_in > monthsAfter(today, MONTHS_AHEAD))
    return refusal('too_far', 'check_in', {
      bs: `Rezervisati se može najviše ${MONTHS_AHEAD} mjeseca unaprijed.`,
      en: `A stay can be booked at most ${MONTHS_AHEAD} months ahead.`,
    });
  if (stay.check_out > monthsAfter(stay.check_in, 12))
    return refusal('too_long', 'check_out', {
      bs: 'Boravak može trajati najviše godinu dana.',
      en: 'A stay can last a year at most.',
    });
  if (stay.guests > max_guests)
    return refusal('too_many_guests', 'guests', {
      bs: `Smještaj prima najviše ${max_guests} ${bosnianPlural(max_guests, 'gosta', 'gosta', 'gostiju')}.`,
      en: `The place takes at most ${max_guests} ${max_guests === 1 ? 'guest' : 'guests'}.`,
    });
  if (countNights(stay) < price_list.min_nights)
    return refusal('too_short', 'check_out', minimumStayText(price_list.min_nights));
  return availabilityRefusal(calendar, stay);
}
