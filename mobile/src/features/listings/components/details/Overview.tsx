import { formatEuros, formatKmPerM2 } from '@kvadrat/core/local';
import { fullPlaceName } from '@kvadrat/core/places';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Icon, Text, type IconName } from '@/ui';

import type { ShownListing } from '../../shown';
import { useStrings } from '../../strings';
import { dayText, priceText, shownPrice, titleText } from '../../wording';

interface Props {
  listing: ShownListing;
}

export function ListingPrice({ listing }: Props): ReactElement {
  const language = useLanguage();
  const price = shownPrice(listing);
  const equivalents = [
    `≈ ${formatEuros(price.price_bam, language)}`,
    listing.deal === 'sale' && formatKmPerM2(price.price_bam / listing.area_m2, language),
  ];
  return (
    <View>
      <Text variant="display">{priceText(price, language)}</Text>
      <Text variant="small" colour="ink-soft">
        {equivalents.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

export function TitleAndPlace({ listing }: Props): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {titleText(listing, useLanguage())}
      </Text>
      <View className="flex-row gap-1">
        <View className="pt-0.5">
          <Icon name="location-outline" size={16} colour="brand-ink" />
        </View>
        <Text variant="small" colour="ink-soft" className="flex-1">
          {listing.place && fullPlaceName(listing.place)}
        </Text>
      </View>
    </View>
  );
}

export function Dates({ listing }: Props): ReactElement | null {
  const t = useStrings();
  const language = useLanguage();
  const { status, created_at, confirmed_at } = listing;
  if (!created_at) return null;
  const lines: [IconName, string][] = [
    ['time-outline', t('postedOn', { day: dayText(created_at, language) })],
  ];
  if (status === 'active' && confirmed_at)
    lines.push([
      'checkmark-circle-outline',
      t('confirmedOn', { day: dayText(confirmed_at, language) }),
    ]);
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {lines.map(([icon, text]) => (
        <View key={icon} className="flex-row items-center gap-1">
          <Icon name={icon} size={14} colour="ink-faint" />
          <Text variant="caption" colour="ink-faint">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
