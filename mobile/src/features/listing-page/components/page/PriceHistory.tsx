import { getPriceHistory, type Listing } from '@kvadrat/core/listings';
import { formatKm } from '@kvadrat/core/local';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import { dayText } from '@/features/listings';
import { useLanguage } from '@/i18n';
import { Loaded, Row, RowGroup } from '@/ui';
import { LineChart } from '@/ui/LineChart';

import { useStrings } from '../../strings';

export function PriceHistory({ listing: { id } }: { listing: Listing }): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const km = (amount: number): string => formatKm(amount, language);
  const change = (by: number): string =>
    t(by < 0 ? 'lowered' : 'raised', { amount: km(Math.abs(by)) });
  return (
    <Loaded query={useRoute(getPriceHistory, { params: { id } })}>
      {({ items }) => (
        <RowGroup>
          {items.length > 1 && (
            <View className="p-4">
              <LineChart
                isStepped
                label={t('history')}
                series={[
                  {
                    name: t('askingPrice'),
                    points: items.map((each) => ({
                      x: Date.parse(each.changed_at),
                      y: each.price_bam,
                    })),
                  },
                ]}
                formatX={(time) => dayText(new Date(time), language)}
                formatY={km}
              />
            </View>
          )}
          {items.map(({ price_bam, changed_at }, index) => {
            const before = items[index - 1];
            const opening = t(items.length > 1 ? 'firstPrice' : 'unchanged');
            return (
              <Row
                key={index}
                label={dayText(changed_at, language)}
                detail={before ? change(price_bam - before.price_bam) : opening}
                value={km(price_bam)}
              />
            );
          })}
        </RowGroup>
      )}
    </Loaded>
  );
}
