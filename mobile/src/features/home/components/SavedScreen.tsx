import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SavedSearchList } from '@/features/alerts';
import { FavouritesList } from '@/features/listings';
import { Header, MembersOnly, Screen } from '@/ui';
import { Segments } from '@/ui/Segments';

import { useStrings } from '../strings';

export function SavedScreen(): ReactElement {
  const t = useStrings();
  const tab = useLocalSearchParams().tab === 'searches' ? 'searches' : 'favourites';
  return (
    <Screen>
      <Header title={t('saved')} onBack={null} />
      <MembersOnly icon="heart-outline" title={t('savedForMembers')}>
        <Segments
          className="mx-4 mb-3"
          options={(['favourites', 'searches'] as const).map((value) => ({
            value,
            label: t(value),
          }))}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen })}
        />
        {tab === 'searches' ? <SavedSearchList /> : <FavouritesList />}
      </MembersOnly>
    </Screen>
  );
}
