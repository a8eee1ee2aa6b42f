import type { Listing } from '@kvadrat/core/listings';
import { shortPlaceName } from '@kvadrat/core/places';

import { absoluteUrl } from '@/api';
import { shareLink } from '@/device/share';
import { currentLanguage } from '@/i18n';
import { showFailure, showToast } from '@/ui';

import { priceText, shownPrice, titleText } from './wording';

const COPIED = { bs: 'Link je kopiran', en: 'Link copied' };

export async function shareListing(listing: Listing): Promise<void> {
  const language = currentLanguage();
  const title = titleText(listing, language);
  const text = [title, shortPlaceName(listing.place), priceText(shownPrice(listing), language)];
  const url = absoluteUrl(`/listing/${listing.id}`);
  try {
    const outcome = await shareLink({ title, text: text.join(' · '), url });
    if (outcome === 'copied') showToast(COPIED[language]);
  } catch (error) {
    showFailure(error);
  }
}
