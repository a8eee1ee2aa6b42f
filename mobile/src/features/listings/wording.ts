import { TYPE_LABELS, type Deal } from '@kvadrat/core/catalogue';
import { PHOTO_ROOM_LABELS } from '@kvadrat/core/listings';
import {
  formatArea,
  formatDay,
  formatKm,
  sarajevoDay,
  type Language,
  type Localized,
} from '@kvadrat/core/local';

import type { ShownListing } from './shown';

const PERIODS: Record<Deal, Localized> = {
  sale: { bs: '', en: '' },
  rent: { bs: ' / mjesec', en: ' / month' },
  short_stay: { bs: ' / noć', en: ' / night' },
};

export function priceText(
  { price_bam, deal }: { price_bam: number; deal: Deal },
  language: Language,
): string {
  return formatKm(price_bam, language) + PERIODS[deal][language];
}

/** The achieved price once a listing is sold, and until then the asking price. */
export function shownPrice(listing: ShownListing): { price_bam: number; deal: Deal } {
  const achieved = listing.status === 'sold' ? listing.sold_price_bam : null;
  return { price_bam: achieved ?? listing.price_bam, deal: listing.deal };
}

/** The seller's title, or "Stan, 55 m²" where there is none. */
export function titleText({ title, type, area_m2 }: ShownListing, language: Language): string {
  return title || `${TYPE_LABELS[type][language]}, ${formatArea(area_m2, language)}`;
}

export function dayText(moment: Date | string, language: Language): string {
  return formatDay(sarajevoDay(moment), language);
}

/** "Photo 2 of 9, Kitchen". */
export function photoLabel(listing: ShownListing, index: number, language: Language): string {
  const [number, total] = [index + 1, listing.photos.length];
  const place = { bs: `Fotografija ${number} od ${total}`, en: `Photo ${number} of ${total}` };
  const room = listing.photo_rooms?.[index];
  return room ? `${place[language]}, ${PHOTO_ROOM_LABELS[room][language]}` : place[language];
}
