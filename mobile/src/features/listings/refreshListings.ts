import {
  getListing,
  getPriceHistory,
  listFavourites,
  listMyListings,
} from '@kvadrat/core/listings';
import { searchListings, searchMap, searchSoldPrices } from '@kvadrat/core/search';
import { getListingValuation } from '@kvadrat/core/valuation';

import { refresh } from '@/api';

/** Call once a listing has been published, changed or removed. */
export function refreshListings(): Promise<void> {
  return refresh(
    getListing,
    getListingValuation,
    getPriceHistory,
    listFavourites,
    listMyListings,
    searchMap,
    searchSoldPrices,
    searchListings,
  );
}
