import { searchListings } from '@kvadrat/core/search';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useRoute } from '@/api';
import { ListingCard, ListingCardSkeleton } from '@/features/listings';
import { EmptyState, Loaded, Section } from '@/ui';

import { useStrings } from '../strings';

const RAIL_LENGTH = 8;

export function NewListings(): ReactElement {
  const t = useStrings();
  const newest = useRoute(searchListings, { query: {} });
  return (
    <Section
      title={t('newest')}
      action={{ label: t('seeAll'), onPress: () => router.navigate('/search') }}
    >
      <Loaded
        query={newest}
        skeleton={
          <View className="w-72">
            <ListingCardSkeleton />
          </View>
        }
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="home-outline" title={t('noListings')} hint={t('noListingsHint')} />
          ) : (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              className="-mx-4"
              contentContainerClassName="gap-3 px-4 pb-3"
            >
              {items.slice(0, RAIL_LENGTH).map((listing) => (
                <View key={listing.id} className="w-72">
                  <ListingCard listing={listing} />
                </View>
              ))}
            </ScrollView>
          )
        }
      </Loaded>
    </Section>
  );
}
