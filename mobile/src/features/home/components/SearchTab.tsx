import type { ReactElement } from 'react';

import { SaveSearchButton } from '@/features/alerts';
import { SearchScreen } from '@/features/search';

export function SearchTab(): ReactElement {
  return <SearchScreen actions={(filters) => <SaveSearchButton filters={filters} />} />;
}
