import type { ReactElement } from 'react';

import { FavouritesList } from '@/features/listings';
import { Header, MembersOnly, Screen } from '@/ui';

import { useStrings } from '../strings';

export function SavedScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('saved')} onBack={null} />
      <MembersOnly icon="heart-outline" title={t('savedForMembers')}>
        <FavouritesList />
      </MembersOnly>
    </Screen>
  );
}
