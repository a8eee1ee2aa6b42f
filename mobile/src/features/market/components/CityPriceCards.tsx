import { listCityPrices } from '@kvadrat/core/market';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useRoute } from '@/api';
import { Badge, Card, Loaded, Section, Text, Touchable } from '@/ui';

import { useStrings } from '../strings';
import { CityFigures } from './CityFigures';

const RAIL_LENGTH = 8;

export function CityPriceCards(): ReactElement {
  const t = useStrings();
  const cities = useRoute(listCityPrices, { query: { type: 'flat' } });
  return (
    <Section
      title={t('cityPrices')}
      action={{ label: t('market'), onPress: () => router.push('/market') }}
    >
      <Loaded query={cities}>
        {({ items }) =>
          items.length === 0 ? (
            <Text colour="ink-soft">{t('tooFew')}</Text>
          ) : (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              className="-mx-4"
              contentContainerClassName="gap-3 px-4 pb-3"
            >
              {items.slice(0, RAIL_LENGTH).map((city) => (
                <Touchable
                  key={city.location_id}
                  className="w-60"
                  onPress={() => router.push(`/market?city=${city.location_id}`)}
                >
                  <Card className="grow gap-2 p-4">
                    <CityFigures city={city} />
                    {city.is_sample && <Badge tone="caution" label={t('sampleBadge')} />}
                  </Card>
                </Touchable>
              ))}
            </ScrollView>
          )
        }
      </Loaded>
    </Section>
  );
}
