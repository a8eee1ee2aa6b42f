import type { Listing } from '@kvadrat/core/listings';
import { formatKm, formatKmPerM2 } from '@kvadrat/core/local';
import { shortPlaceName } from '@kvadrat/core/places';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Card, Icon, Skeleton, Text, Touchable } from '@/ui';

import { keyFacts } from '../keyFacts';
import { useStrings } from '../strings';
import { useFavourite } from '../useFavourite';
import { dayText, priceText, shownPrice } from '../wording';
import { ListingBadges } from './ListingBadges';
import { ListingPhoto } from './ListingPhoto';

function Heart({ listingId }: { listingId: string }): ReactElement {
  const t = useStrings();
  const { isFavourite, toggle } = useFavourite(listingId);
  return (
    <Touchable
      aria-label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={toggle}
      className="absolute right-1.5 top-1.5 h-11 w-11 items-center justify-center"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${isFavourite ? 'bg-on-fill' : 'bg-veil'}`}
      >
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          colour={isFavourite ? 'brand' : 'on-fill'}
        />
      </View>
    </Touchable>
  );
}

function Summary({ listing }: { listing: Listing }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const price = shownPrice(listing);
  return (
    <View className="gap-2 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="title">{priceText(price, language)}</Text>
        {listing.deal === 'sale' && (
          <Text variant="caption" colour="ink-faint">
            {formatKmPerM2(price.price_bam / listing.area_m2, language)}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <Icon name="location-outline" size={15} />
        <Text numberOfLines={1} className="flex-1">
          {shortPlaceName(listing.place)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {keyFacts(listing, language).map(({ icon, text }) => (
          <View key={text} className="flex-row items-center gap-1">
            <Icon name={icon} size={15} colour="ink-faint" />
            <Text variant="small" colour="ink-soft">
              {text}
            </Text>
          </View>
        ))}
      </View>
      {listing.status === 'sold' && listing.sold_at && (
        <Text variant="caption" colour="ink-faint">
          {t('soldOn', {
            day: dayText(listing.sold_at, language),
            price: formatKm(listing.price_bam, language),
          })}
        </Text>
      )}
    </View>
  );
}

export const ListingCard = memo(function ListingCard({
  listing,
}: {
  listing: Listing;
}): ReactElement {
  return (
    <Card className="grow overflow-hidden">
      <Touchable role="link" onPress={() => router.push(`/listing/${listing.id}`)}>
        <View>
          <ListingPhoto listing={listing} className="aspect-[3/2] w-full" />
          <View className="absolute left-3 right-14 top-3">
            <ListingBadges listing={listing} dealTone="photo" />
          </View>
          <View aria-hidden className="absolute bottom-3 right-3">
            <Badge tone="photo" icon="images-outline" label={String(listing.photos.length)} />
          </View>
        </View>
        <Summary listing={listing} />
      </Touchable>
      {/* Beside the link and not inside it, so that a screen reader reaches both. */}
      <Heart listingId={listing.id} />
    </Card>
  );
});

export function ListingCardSkeleton(): ReactElement {
  return (
    <Card className="overflow-hidden">
      <Skeleton className="aspect-[3/2] w-full !rounded-none" />
      <View className="gap-3 p-4">
        <Skeleton className="h-6 w-1/2" />
        <Skeleton className="h-5 w-2/3" />
        <Skeleton className="h-4 w-5/6" />
      </View>
    </Card>
  );
}
