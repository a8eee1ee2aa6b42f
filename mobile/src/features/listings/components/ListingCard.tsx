import { DEAL_LABELS, formatFloor, formatRooms, TYPE_LABELS } from '@kvadrat/core/catalogue';
import type { Listing } from '@kvadrat/core/listings';
import { formatArea, formatKmPerM2 } from '@kvadrat/core/local';
import { shortPlaceName } from '@kvadrat/core/places';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Card, Icon, Photo, Skeleton, Text, Touchable } from '@/ui';

import { useStrings } from '../strings';
import { priceText } from '../wording';

export function ListingCard({ listing }: { listing: Listing }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { id, deal, type, photos, area_m2, rooms, floor } = listing;
  const facts = [
    TYPE_LABELS[type][language],
    formatArea(area_m2, language),
    rooms !== null && formatRooms(rooms, language),
    floor !== null && formatFloor(floor, language),
  ];
  return (
    <Touchable role="link" onPress={() => router.push(`/listing/${id}`)}>
      <Card className="overflow-hidden">
        <View>
          <Photo url={photos[0] ?? ''} alt="" className="aspect-[3/2] w-full" />
          <View className="absolute left-3 top-3 flex-row gap-2">
            <Badge tone="photo" label={DEAL_LABELS[deal][language]} />
            {listing.is_sample && <Badge tone="caution" label={t('sample')} />}
          </View>
          <View aria-hidden className="absolute bottom-3 right-3">
            <Badge tone="photo" icon="images-outline" label={String(photos.length)} />
          </View>
        </View>
        <View className="gap-1.5 p-4">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text variant="title">{priceText(listing, language)}</Text>
            {deal === 'sale' && (
              <Text variant="caption" colour="ink-faint">
                {formatKmPerM2(listing.price_bam / area_m2, language)}
              </Text>
            )}
          </View>
          <View className="flex-row items-center gap-1">
            <Icon name="location-outline" size={15} />
            <Text numberOfLines={1} className="flex-1">
              {shortPlaceName(listing.place)}
            </Text>
          </View>
          <Text variant="small" colour="ink-soft">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

export function ListingCardSkeleton(): ReactElement {
  return (
    <Card className="gap-3 p-3">
      <Skeleton className="aspect-[3/2] w-full" />
      <Skeleton className="h-6 w-1/2" />
      <Skeleton className="h-4 w-3/4" />
    </Card>
  );
}
