import type { Language } from '@kvadrat/core/local';
import {
  createValuation,
  deleteValuation,
  describeProperty,
  getValuation,
  listMyValuations,
  setValuationShared,
  VALUATION_TEXTS,
  type ValuationInput,
  type ValuationRecord,
} from '@kvadrat/core/valuation';

import { absoluteUrl, call, queryClient, queryOf, refresh } from '@/api';
import { saveFromServer } from '@/device/files';
import { shareLink } from '@/device/share';

/** Its screen then opens at once, and offline too. */
function remember(record: ValuationRecord): ValuationRecord {
  queryClient.setQueryData(queryOf(getValuation, { params: { id: record.id } }).queryKey, record);
  void refresh(listMyValuations);
  return record;
}

export async function makeValuation(body: ValuationInput): Promise<ValuationRecord> {
  return remember(await call(createValuation, { body }));
}

export async function setShared({ id }: ValuationRecord, is_shared: boolean): Promise<void> {
  remember(await call(setValuationShared, { params: { id }, body: { is_shared } }));
}

export async function shareValuation(
  record: ValuationRecord,
  language: Language,
): ReturnType<typeof shareLink> {
  if (!record.is_shared) await setShared(record, true);
  return shareLink({
    title: VALUATION_TEXTS.title[language],
    text: `${describeProperty(record.inputs, language)} · ${record.place_name}`,
    url: absoluteUrl(`/valuation/${record.id}`),
  });
}

export function savePdf({ id, valued_on }: ValuationRecord, language: Language): Promise<void> {
  return saveFromServer(`/valuations/${id}/pdf?language=${language}`, `kvadrat-${valued_on}.pdf`);
}

export async function removeValuation({ id }: ValuationRecord): Promise<void> {
  await call(deleteValuation, { params: { id } });
  await refresh(listMyValuations);
}
