import {
  deleteDraft,
  listDrafts,
  MOST_PHOTOS,
  saveDraft,
  type Draft as ServerDraft,
} from '@kvadrat/core/listings';

import { call, RequestFailure } from '@/api';
import { sessionToken, watchUnsentWork } from '@/auth';

import { holdsWork, STEPS, type Draft, type DraftPhoto } from './draft';
import { answersOf, fieldsOf, unsigned } from './fields';
import { allDrafts, findDraft, forgetDraft, putDraft } from './store';

// A list that was on its way while a draft was published must not bring the draft back.
const closedIds = new Set<string>();

export function closeDraft(id: string): void {
  closedIds.add(id);
  forgetDraft(id);
}

const twinAmong = (photos: DraftPhoto[], { url }: DraftPhoto): DraftPhoto | undefined =>
  photos.find((other) => url && other.url && unsigned(other.url) === unsigned(url));

/** The later copy stands, but photos that have not left this device yet are never dropped. */
function reconcile(remote: ServerDraft): void {
  const local = findDraft(remote.id);
  if (closedIds.has(remote.id) || local?.isDiscarded || local?.published) return;
  const theirs = answersOf(remote);
  const mine = local?.answers.photos ?? [];

  if (local && local.edited_at >= remote.edited_at) {
    const photos = mine.map((photo) => ({
      ...photo,
      url: twinAmong(theirs.photos, photo)?.url ?? photo.url,
    }));
    return putDraft({
      ...local,
      answers: { ...local.answers, photos },
      synced_at: remote.edited_at,
    });
  }
  const photos = [
    ...theirs.photos.map((photo) => ({ ...twinAmong(mine, photo), ...photo })),
    ...mine.filter(({ url }) => !url),
  ].slice(0, MOST_PHOTOS);
  putDraft({
    id: remote.id,
    answers: { ...theirs, photos },
    step: STEPS.find((step) => step === remote.form?.step) ?? 'type',
    edited_at: remote.edited_at,
    synced_at: remote.edited_at,
  });
}

async function send({ id, answers, step, edited_at, isDiscarded }: Draft): Promise<void> {
  const token = sessionToken();
  const fields = fieldsOf(answers);
  const figures = {
    area_m2: fields.area_m2 || undefined,
    price_bam: fields.price_bam || undefined,
  };
  try {
    if (isDiscarded) {
      await call(deleteDraft, { params: { id } });
      return closeDraft(id);
    }
    const standing = await call(saveDraft, {
      params: { id },
      body: { ...fields, ...figures, form: { step }, edited_at },
    });
    if (token === sessionToken()) reconcile(standing);
  } catch (error) {
    if (!(error instanceof RequestFailure)) throw error;
    if (error.code === 'draft_closed' || (isDiscarded && error.status === 404)) closeDraft(id);
    // After any other failure the draft is safe on the device, and goes with the next change or sync.
  }
}

const belongsOnServer = (draft: Draft): boolean =>
  !draft.published && (draft.isDiscarded || holdsWork(draft));

export async function sendChangedDrafts(): Promise<void> {
  const changed = allDrafts().filter(
    (draft) => draft.isDiscarded || draft.edited_at !== draft.synced_at,
  );
  await Promise.all(changed.filter(belongsOnServer).map(send));
}

/** Sends even unchanged drafts, since the reply tells whether they were finished elsewhere. */
export async function syncDrafts(): Promise<void> {
  const token = sessionToken();
  await Promise.all(allDrafts().filter(belongsOnServer).map(send));
  let cursor: string | undefined;
  do {
    const page = await call(listDrafts, { query: { cursor } });
    if (token !== sessionToken()) return;
    page.items.forEach(reconcile);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
}

const isOnlyHere = (draft: Draft): boolean =>
  !draft.isDiscarded &&
  holdsWork(draft) &&
  (draft.edited_at !== draft.synced_at || draft.answers.photos.some(({ url }) => !url));

watchUnsentWork(async () => {
  await sendChangedDrafts();
  return allDrafts().some(isOnlyHere);
});
