import type { Deal } from '@kvadrat/core/catalogue';
import {
  getListing,
  LISTING_STEPS,
  listMyListings,
  type Listing,
  type ListingStep,
} from '@kvadrat/core/listings';
import { formatEuros, formatKm, formatKmPerM2 } from '@kvadrat/core/local';
import { searchListings } from '@kvadrat/core/search';
import { createValuation, type ValuationInput } from '@kvadrat/core/valuation';
import type { RouteOutput } from '@kvadrat/core/api';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Share, View } from 'react-native';

import { absoluteUrl, refresh, useRoute } from '@/api';
import { priceText } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Photo, Row, RowGroup, Text } from '@/ui';

import { useStrings } from './strings';

export const refreshListings = (): Promise<void> =>
  refresh(getListing, listMyListings, searchListings);

export const shareListing = ({ id }: Listing): Promise<unknown> =>
  Share.share({ message: absoluteUrl(`/listing/${id}`) });

export function useEstimate(
  subject: ValuationInput | null,
): UseQueryResult<RouteOutput<typeof createValuation>> {
  return useRoute(
    createValuation,
    { body: subject as ValuationInput },
    { enabled: subject !== null, isPassing: true },
  );
}

export function ListingPrice({
  listing,
}: {
  listing: { deal: Deal; area_m2: number; price_bam: number };
}): ReactElement {
  const language = useLanguage();
  return (
    <View>
      <Text variant="headline">{priceText(listing, language)}</Text>
      <Text colour="ink-soft">
        {formatEuros(listing.price_bam, language)} ·{' '}
        {formatKmPerM2(listing.price_bam / listing.area_m2, language)}
      </Text>
    </View>
  );
}

export function PriceBesideEstimate({
  askingPrice,
  subject,
}: {
  askingPrice: number | null;
  subject: ValuationInput;
}): ReactElement {
  const language = useLanguage();
  const { data } = useEstimate(subject);
  return (
    <View>
      {askingPrice && (
        <ListingPrice
          listing={{ deal: 'sale', area_m2: subject.area_m2, price_bam: askingPrice }}
        />
      )}
      {data?.status === 'ok' && <Text colour="ink-soft">≈ {formatKm(data.total, language)}</Text>}
    </View>
  );
}

interface DetailsProps {
  listing: Pick<Listing, 'photos' | 'title' | 'description'>;
  price: ReactNode;
  onEdit: (step: ListingStep) => void;
}

export function ListingDetails({
  listing: {
    photos: [cover],
    title,
    description,
  },
  price,
  onEdit,
}: DetailsProps): ReactElement {
  const t = useStrings();
  return (
    <View className="gap-4 px-4">
      {cover && <Photo url={cover} alt="" className="aspect-[3/2] rounded-lg" />}
      {price}
      <Text variant="heading">{title}</Text>
      <Text>{description}</Text>
      <RowGroup>
        {LISTING_STEPS.map((step) => (
          <Row key={step} label={t(step)} onPress={() => onEdit(step)} />
        ))}
      </RowGroup>
    </View>
  );
}
