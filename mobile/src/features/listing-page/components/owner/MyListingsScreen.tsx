import { listingStatus, listMyListings, type OwnListing } from '@kvadrat/core/listings';
import { shortPlaceName } from '@kvadrat/core/places';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { usePagedRoute } from '@/api';
import { priceText, shownPrice, titleText } from '@/features/listings';
import { DraftList, startPosting } from '@/features/posting';
import { useLanguage } from '@/i18n';
import {
  Card,
  Chip,
  EmptyState,
  Header,
  MembersOnly,
  PagedList,
  Photo,
  Screen,
  ScrollBody,
  Text,
  Touchable,
} from '@/ui';

import { useStrings } from '../../strings';
import { ManageSheet } from './ManageSheet';
import { OwnerActions, OwnerNotes } from './OwnerParts';

const TABS = ['active', 'draft', 'sold', 'archived'] as const;

function OwnCard({
  listing,
  onManage,
}: {
  listing: OwnListing;
  onManage: () => void;
}): ReactElement {
  const language = useLanguage();
  return (
    <Card className="gap-3 p-3">
      <Touchable
        role="link"
        className="flex-row gap-3"
        onPress={() => router.push(`/listing/${listing.id}`)}
      >
        <Photo url={listing.photos[0] ?? ''} alt="" size="small" className="h-24 w-28 rounded-lg" />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{priceText(shownPrice(listing), language)}</Text>
          <Text variant="small" numberOfLines={2}>
            {titleText(listing, language)}
          </Text>
          <Text variant="small" colour="ink-soft" numberOfLines={1}>
            {shortPlaceName(listing.place)}
          </Text>
        </View>
      </Touchable>
      <OwnerNotes listing={listing} />
      <View className="flex-row gap-2">
        <OwnerActions listing={listing} onManage={onManage} />
      </View>
    </Card>
  );
}

function MyListings(): ReactElement {
  const t = useStrings();
  const { tab: asked } = useLocalSearchParams<{ tab?: string }>();
  const status = listingStatus.catch('active').parse(asked);
  const tab = asked?.startsWith('draft') ? 'draft' : status;
  const query = usePagedRoute(listMyListings, { query: { status } });
  const counts = query.data?.pages[0]?.counts;
  const [managed, setManaged] = useState<OwnListing>();
  return (
    <>
      <View>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('mine')}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 pb-3"
        >
          {TABS.map((each) => (
            <Chip
              key={each}
              role="radio"
              label={counts?.[each] ? `${t(each)} ${counts[each]}` : t(each)}
              isSelected={each === tab}
              onPress={() => router.setParams({ tab: each })}
            />
          ))}
        </ScrollView>
      </View>
      {tab === 'draft' ? (
        <ScrollBody>
          <DraftList />
        </ScrollBody>
      ) : (
        <PagedList
          key={status}
          query={query}
          renderItem={(listing) => (
            <OwnCard listing={listing} onManage={() => setManaged(listing)} />
          )}
          empty={
            <EmptyState
              icon="home-outline"
              title={t(`no_${status}`)}
              action={{ label: t('post'), onPress: startPosting }}
            />
          }
        />
      )}
      {managed && <ManageSheet listing={managed} onClose={() => setManaged(undefined)} />}
    </>
  );
}

export function MyListingsScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <Header title={t('mine')} />
      <MembersOnly icon="home-outline">
        <MyListings />
      </MembersOnly>
    </Screen>
  );
}
