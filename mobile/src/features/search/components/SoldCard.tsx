import { TYPE_LABELS } from '@kvadrat/core/catalogue';
import { formatArea, formatDay, formatKm, formatKmPerM2 } from '@kvadrat/core/local';
import { shortPlaceName } from '@kvadrat/core/places';
import type { SoldPrice } from '@kvadrat/core/search';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Badge, Card, Text, Touchable } from '@/ui';

import { useStrings } from '../strings';

export function SoldCard({ sale }: { sale: SoldPrice }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const isListing = sale.source === 'listing';
  const card = (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="title">{formatKm(sale.price_bam, language)}</Text>
        <Text variant="caption" colour="ink-faint">
          {formatKmPerM2(sale.price_bam / sale.area_m2, language)}
        </Text>
      </View>
      <Text>{shortPlaceName(sale.place)}</Text>
      <Text variant="small" colour="ink-soft">
        {[
          TYPE_LABELS[sale.type][language],
          formatArea(sale.area_m2, language),
          formatDay(sale.sale_date, language),
        ].join(' · ')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Badge
          tone={isListing ? 'neutral' : 'good'}
          label={t(isListing ? 'fromListing' : 'fromRegister')}
        />
        {sale.is_sample && <Badge tone="caution" label={t('sample')} />}
      </View>
    </Card>
  );
  return isListing ? (
    <Touchable role="link" onPress={() => router.push(`/listing/${sale.id}`)}>
      {card}
    </Touchable>
  ) : (
    card
  );
}
