import { getListing } from '@kvadrat/core/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import { ListingCard, ListingCardSkeleton, shareListing } from '@/features/listings';
import { HostCalendarLink } from '@/features/stays';
import { ActionBar, Button, Header, Icon, Loaded, Screen, ScrollBody, Text } from '@/ui';

import { useStrings } from '../strings';
import { useExit } from '../useStepNavigation';

export function PublishedScreen(): ReactElement {
  const t = useStrings();
  const { listing: id } = useLocalSearchParams<{ listing: string }>();
  const query = useRoute(getListing, { params: { id } });
  const listing = query.data;
  return (
    <Screen>
      <Header title={t('newListing')} onBack={useExit()} />
      <ScrollBody>
        <View role="alert" className="items-center gap-2 py-4">
          <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-good-tint">
            <Icon name="checkmark" size={34} colour="good-ink" />
          </View>
          <Text role="heading" variant="headline" className="text-center">
            {t('published')}
          </Text>
          <Text colour="ink-soft" className="text-center">
            {t('publishedHint')}
          </Text>
        </View>
        <View className="w-full max-w-md gap-4 self-center">
          {listing?.deal === 'short_stay' && <HostCalendarLink listingId={id} />}
          <Loaded query={query} skeleton={<ListingCardSkeleton />}>
            {(live) => <ListingCard listing={live} />}
          </Loaded>
        </View>
      </ScrollBody>
      <ActionBar>
        <Button
          look="secondary"
          className="flex-1"
          label={t('view')}
          onPress={() => router.replace(`/listing/${id}`)}
        />
        <Button
          className="flex-1"
          icon="share-outline"
          label={t('share')}
          disabled={!listing}
          onPress={() => listing && void shareListing(listing)}
        />
      </ActionBar>
    </Screen>
  );
}
