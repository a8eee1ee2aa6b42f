import type { SplitFacts } from '@kvadrat/core/catalogue';
import type { Listing, ListingDetail } from '@kvadrat/core/listings';

type Described = 'deal' | 'type' | 'lat' | 'lng' | 'area_m2' | 'price_bam' | 'photos';

/** A listing as the detail view needs it, whether it is published or still in the form. */
export type ShownListing = Pick<Listing, Described> & SplitFacts & Partial<ListingDetail>;
