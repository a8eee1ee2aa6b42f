import type { ReactElement } from 'react';

import { ListingPrice } from '@/features/listings';
import { PriceBesideEstimate } from '@/features/valuation';

import type { Answers } from '../drafts/draft';
import { shownOf } from '../drafts/fields';
import { subjectOf } from '../pricing';

/** The price as buyers will read it: for a sale, with the estimate beside it. */
export function AskingPrice({ answers }: { answers: Answers }): ReactElement | null {
  const { area_m2, price_bam } = answers;
  const subject = subjectOf(answers);
  if (subject) return <PriceBesideEstimate askingPrice={price_bam} subject={subject} />;
  return price_bam && area_m2 ? <ListingPrice listing={shownOf(answers)} /> : null;
}
