import { knownFacts, splitFacts } from '@kvadrat/core/catalogue';
import {
  createListing,
  findDuplicates,
  newListing,
  updateListing,
  type Listing,
} from '@kvadrat/core/listings';

import { call, RequestFailure } from '@/api';

import type { Draft } from './drafts/draft';
import { fieldsOf, type Texts } from './drafts/fields';
import { answer, findDraft } from './drafts/store';
import { finishUploads } from './photos/progress';

export type Outcome =
  | { kind: 'live'; listing: Listing }
  | { kind: 'similar'; listing: Listing }
  | { kind: 'photos_missing' | 'stale' | 'abandoned' };

interface Attempt {
  texts: Texts;
  allowsSimilar: boolean;
  /** Asked after the wait for photos, during which the seller may have gone back to change something. */
  isStillWanted: () => boolean;
}

async function similarListing({ id, answers }: Draft): Promise<Listing | undefined> {
  const body = findDuplicates.body.parse({ ...fieldsOf(answers), except_id: id });
  return (await call(findDuplicates, { body })).items[0];
}

function send({ id, answers, published }: Draft, texts: Texts): Promise<Listing> {
  const fields = newListing.parse({ ...fieldsOf(answers), ...texts });
  // The draft's id makes this one listing, however often it is sent.
  if (!published) return call(createListing, { body: { ...fields, draft_id: id } });
  const earlierKeys = Object.keys(splitFacts(knownFacts(published.answers.facts)).attrs);
  const attrs = { ...Object.fromEntries(earlierKeys.map((key) => [key, null])), ...fields.attrs };
  return call(updateListing, {
    params: { id },
    body: { ...fields, attrs, version: published.version },
  });
}

/** The server sweeps uploads that nothing has used for long; the device still has their files. */
function uploadAgain(draftId: string): void {
  answer(draftId, ({ photos }) => ({
    photos: photos.map((photo) => (photo.file ? { ...photo, url: undefined } : photo)),
  }));
}

export async function publish(
  draft: Draft,
  { texts, allowsSimilar, isStillWanted }: Attempt,
): Promise<Outcome> {
  const similar = !draft.published && !allowsSimilar && (await similarListing(draft));
  if (similar) return { kind: 'similar', listing: similar };

  const hasAllPhotos = await finishUploads(draft.id);
  const finished = findDraft(draft.id);
  if (!finished || !isStillWanted()) return { kind: 'abandoned' };
  if (!hasAllPhotos) return { kind: 'photos_missing' };

  try {
    return { kind: 'live', listing: await send(finished, texts) };
  } catch (error) {
    if (!(error instanceof RequestFailure)) throw error;
    if (error.code === 'stale_version') return { kind: 'stale' };
    if (Object.keys(error.fields).some((path) => path.startsWith('photos'))) uploadAgain(draft.id);
    throw error;
  }
}
