import type { ReactElement } from 'react';

import { ListingPrice } from '../offer';
import { PriceBesideEstimate } from '../offer';

import type { Answers } from '../drafts/draft';
import { subjectOf } from '../pricing';

/** The price as buyers will read it: for a sale, with the estimate beside it. */
export function AskingPrice({ answers }: { answers: Answers }): ReactElement | null {
  const { deal, area_m2, price_bam } = answers;
  const subject = subjectOf(answers);
  if (subject) return <PriceBesideEstimate askingPrice={price_bam || null} subject={subject} />;
  return price_bam && area_m2 ? <ListingPrice listing={{ deal, area_m2, price_bam }} /> : null;
}
