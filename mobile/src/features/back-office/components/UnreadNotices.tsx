import type { ImportCounts } from '@kvadrat/core/register';
import type { ReactNode } from 'react';

import { Notice } from '@/ui';

import { useStrings } from '../strings';

export function UnreadNotices({ unread }: Pick<ImportCounts, 'unread'>): ReactNode {
  const t = useStrings();
  return unread.map(({ header, count }) => (
    <Notice key={header} tone="caution" text={t('unread', { header, cells: count })} />
  ));
}
