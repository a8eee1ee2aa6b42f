import type { PropertyType } from '@kvadrat/core/catalogue';
import { formatNumber, sarajevoDay } from '@kvadrat/core/local';
import { listTrends } from '@kvadrat/core/market';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import { useLanguage } from '@/i18n';
import { Button, Loaded, Skeleton, Text } from '@/ui';
import { LineChart } from '@/ui/LineChart';

import { useStrings } from '../strings';
import { useWording } from '../useWording';

export function Trends({ type, ids }: { type: PropertyType; ids: string[] }): ReactElement {
  const t = useStrings();
  const say = useWording();
  const language = useLanguage();
  const [showsFigures, setShowsFigures] = useState(false);
  const trends = useRoute(listTrends, { query: { type, location_ids: ids.join() } });
  return (
    <Loaded query={trends} skeleton={<Skeleton className="h-64" />}>
      {({ items }) => (
        <View className="gap-2">
          <Text role="heading" variant="label" colour="ink-soft">
            {t('trend')}
          </Text>
          <LineChart
            label={t('trendChart')}
            series={items.map(({ name, months }) => ({
              name,
              points: months.map(({ month, avg_per_m2 }) => ({
                x: Date.parse(month),
                y: avg_per_m2,
              })),
            }))}
            formatX={(x) => say.month(sarajevoDay(new Date(x)))}
            formatY={(y) => formatNumber(y, language)}
          />
          <Button
            look="quiet"
            label={t(showsFigures ? 'hideFigures' : 'showFigures')}
            onPress={() => setShowsFigures(!showsFigures)}
          />
          {showsFigures &&
            items.map(({ location_id, name, months }) => (
              <View key={location_id} className="gap-2 pb-2">
                <Text role="heading" variant="strong">
                  {name}
                </Text>
                {months.map((stat) => (
                  <View key={stat.month} className="flex-row gap-3">
                    <Text variant="small" colour="ink-soft" className="flex-1">
                      {say.basis(stat)}
                    </Text>
                    <Text variant="label">{say.price(stat)}</Text>
                  </View>
                ))}
              </View>
            ))}
        </View>
      )}
    </Loaded>
  );
}
