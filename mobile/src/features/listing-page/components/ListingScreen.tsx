import { ATTRIBUTES, formatFact, joinFacts, TYPE_LABELS } from '@kvadrat/core/catalogue';
import { getListing, type Listing } from '@kvadrat/core/listings';
import { formatArea } from '@kvadrat/core/local';
import { fullPlaceName } from '@kvadrat/core/places';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useRoute } from '@/api';
import { ListingCardSkeleton, priceText } from '@/features/listings';
import { ListingEstimate } from '@/features/valuation';
import { useLanguage } from '@/i18n';
import { Header, Loaded, Photo, Row, RowGroup, Screen, ScrollBody, Text } from '@/ui';

function Details({ listing }: { listing: Listing }): ReactElement {
  const language = useLanguage();
  const facts = joinFacts(listing);
  return (
    <>
      <Photo url={listing.photos[0] ?? ''} alt="" className="aspect-[3/2] w-full rounded-xl" />
      <Text variant="display">{priceText(listing, language)}</Text>
      <Text colour="ink-soft">{fullPlaceName(listing.place)}</Text>
      {listing.deal === 'sale' && <ListingEstimate listing={listing} />}
      <RowGroup>
        <Row
          label={TYPE_LABELS[listing.type][language]}
          value={formatArea(listing.area_m2, language)}
        />
        {ATTRIBUTES.map((attribute) => {
          const value = facts[attribute.key];
          return (
            value !== undefined && (
              <Row
                key={attribute.key}
                label={attribute.label[language]}
                value={formatFact(attribute, value, language)}
              />
            )
          );
        })}
      </RowGroup>
      <Text>{listing.description}</Text>
    </>
  );
}

export function ListingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listing = useRoute(getListing, { params: { id } });
  return (
    <Screen>
      <Header title={listing.data?.place.name ?? ''} />
      <ScrollBody>
        <Loaded query={listing} skeleton={<ListingCardSkeleton />}>
          {(found) => <Details listing={found} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
