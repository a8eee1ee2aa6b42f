import type { Localized } from '@kvadrat/core/local';

import type { IconName } from '@/ui';

export interface MenuItem {
  /** Names the item's count in the account, so it never changes. */
  key: string;
  icon: IconName;
  link: string;
  label: Localized;
}

/** In default order. */
// prettier-ignore
export const MENU: MenuItem[] = [
  { key: 'map', icon: 'map-outline', link: '/search?view=map', label: { bs: 'Karta oglasa', en: 'Map of listings' } },
  { key: 'sold', icon: 'pricetag-outline', link: '/search?status=sold', label: { bs: 'Postignute cijene', en: 'Sold prices' } },
  { key: 'market', icon: 'trending-up-outline', link: '/market', label: { bs: 'Cijene po gradovima', en: 'Market prices' } },
  { key: 'loans', icon: 'calculator-outline', link: '/loans', label: { bs: 'Stambeni krediti', en: 'Home loans' } },
  { key: 'stays', icon: 'bed-outline', link: '/search?deal=short_stay', label: { bs: 'Stan na dan', en: 'Short stays' } },
  { key: 'valuations', icon: 'analytics-outline', link: '/valuation/mine', label: { bs: 'Moje procjene', en: 'My valuations' } },
  { key: 'my_listings', icon: 'albums-outline', link: '/my-listings', label: { bs: 'Moji oglasi', en: 'My listings' } },
  { key: 'favourites', icon: 'heart-outline', link: '/saved?tab=favourites', label: { bs: 'Omiljeni oglasi', en: 'Favourites' } },
  { key: 'searches', icon: 'bookmark-outline', link: '/saved?tab=searches', label: { bs: 'Sačuvane pretrage', en: 'Saved searches' } },
  { key: 'bookings', icon: 'calendar-outline', link: '/bookings', label: { bs: 'Moje rezervacije', en: 'My bookings' } },
];
