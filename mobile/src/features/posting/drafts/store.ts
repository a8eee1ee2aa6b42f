import { nextEditedAt } from '@kvadrat/core/listings';
import { create } from 'zustand';

import { onSignOut } from '@/auth';
import { keptFiles } from '@/device/kept-files';
import { accountStorage } from '@/storage';

import type { Answers, Draft, DraftPhoto, Step } from './draft';

// One key each, so that two browser tabs with different drafts do not overwrite each other.
const KEY_PREFIX = 'draft:';

function storedDrafts(): Record<string, Draft> {
  const drafts = accountStorage
    .getAllKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => JSON.parse(accountStorage.getString(key) ?? '') as Draft);
  return Object.fromEntries(drafts.map((draft) => [draft.id, draft]));
}

export const useDrafts = create<Record<string, Draft>>(storedDrafts);

export const findDraft = (id: string): Draft | undefined => useDrafts.getState()[id];
export const allDrafts = (): Draft[] => Object.values(useDrafts.getState());

function dropFilesOf(before: Draft | undefined, kept: DraftPhoto[]): void {
  for (const { file } of before?.answers.photos ?? [])
    if (file && !kept.some((photo) => photo.file === file)) void keptFiles.drop(file);
}

/** Every change is on disk before this returns. */
export function putDraft(draft: Draft): void {
  const before = findDraft(draft.id);
  accountStorage.set(KEY_PREFIX + draft.id, JSON.stringify(draft));
  useDrafts.setState({ [draft.id]: draft });
  dropFilesOf(before, draft.answers.photos);
}

export function forgetDraft(id: string): void {
  const { [id]: forgotten, ...others } = useDrafts.getState();
  accountStorage.remove(KEY_PREFIX + id);
  useDrafts.setState(others, true);
  dropFilesOf(forgotten, []);
}

export function beginDraft(id: string, answers: Answers, more: Partial<Draft> = {}): Draft {
  const draft: Draft = { id, answers, step: 'type', edited_at: nextEditedAt(), ...more };
  putDraft(draft);
  return draft;
}

const PRICE_DEPENDS_ON = ['deal', 'type', 'area_m2', 'price_bam'] as const;

export function answer(
  id: string,
  changes: Partial<Answers> | ((answers: Answers) => Partial<Answers>),
): void {
  const draft = findDraft(id);
  if (!draft) return;
  const answers = {
    ...draft.answers,
    ...(typeof changes === 'function' ? changes(draft.answers) : changes),
  };
  // An unusual price was confirmed for the figures as they were then.
  if (PRICE_DEPENDS_ON.some((key) => answers[key] !== draft.answers[key]))
    answers.price_unusual = false;
  putDraft({ ...draft, answers, edited_at: nextEditedAt(draft.edited_at) });
}

export function reachStep(id: string, step: Step): void {
  const draft = findDraft(id);
  if (draft) putDraft({ ...draft, step, edited_at: nextEditedAt(draft.edited_at) });
}

export function discardDraft(draft: Draft): void {
  if (draft.published) forgetDraft(draft.id);
  else putDraft({ ...draft, isDiscarded: true, answers: { ...draft.answers, photos: [] } });
}

onSignOut(() => {
  useDrafts.setState({}, true);
  return keptFiles.dropAll();
});
