import { defineEvent } from '#platform';

export interface ListingEvent {
  listing_id: string;
  owner_id: string;
}

/** Once in a listing's life: not on an edit, and not when it is relisted. */
export const listingPublished = defineEvent<ListingEvent>('listing-published');

/** Not when the achieved price is only corrected. */
export const listingSold = defineEvent<ListingEvent>('listing-sold');

/** A listing that the public could see was archived or deleted. */
export const listingWithdrawn = defineEvent<ListingEvent>('listing-withdrawn');
