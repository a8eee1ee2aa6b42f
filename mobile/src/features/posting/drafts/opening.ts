import { valuationInput, type ValuationInput } from '@kvadrat/core/valuation';
import { randomUUID } from 'expo-crypto';

import { holdsWork, NO_ANSWERS, type Draft } from './draft';
import { answersOf } from './fields';
import { allDrafts, beginDraft } from './store';

function readPrefill(json = ''): ValuationInput | undefined {
  try {
    return valuationInput.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** A new draft: empty, or filled from a valuation's JSON. One that was opened and left empty is used again. */
export function openNew(prefill?: string): Draft {
  const valued = readPrefill(prefill);
  if (valued) return beginDraft(randomUUID(), answersOf(valued), { step: 'facts' });
  const unused = allDrafts().find(
    (draft) => !draft.published && !draft.isDiscarded && !holdsWork(draft),
  );
  return beginDraft(unused?.id ?? randomUUID(), NO_ANSWERS);
}
