import { getListing, type ListingDetail } from '@kvadrat/core/listings';

import { call } from '@/api';
import { currentLanguage } from '@/i18n';

import { holdsWork, withChanges, type Draft } from './draft';
import { answersOfListing } from './fields';
import { beginDraft, findDraft } from './store';

const fetchListing = (id: string): Promise<ListingDetail> => call(getListing, { params: { id } });

function beginEdit(listing: ListingDetail, carried?: Draft): Draft {
  const latest = answersOfListing(listing, listing.own?.price_unusual ?? false, currentLanguage());
  const answers = carried?.published
    ? withChanges(latest, carried.published.answers, carried.answers)
    : latest;
  return beginDraft(listing.id, answers, {
    step: 'preview',
    published: { version: listing.version, answers: latest },
  });
}

/** Continues unsaved changes if there are any. Null when the listing is someone else's. */
export async function openEdit(listingId: string): Promise<Draft | null> {
  const unsaved = findDraft(listingId);
  if (unsaved?.published && holdsWork(unsaved)) return unsaved;
  const listing = await fetchListing(listingId);
  return listing.own ? beginEdit(listing) : null;
}

/** Moves an edit onto the listing as it is now, with or without the changes made here. */
export async function catchUp(draft: Draft, keepsChanges: boolean): Promise<void> {
  beginEdit(await fetchListing(draft.id), keepsChanges ? draft : undefined);
}
