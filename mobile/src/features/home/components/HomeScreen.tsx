import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CityPriceCards } from '@/features/market';
import { Row, RowGroup, Screen, ScrollBody, Text } from '@/ui';

import { useStrings } from '../strings';
import { Masthead } from './Masthead';
import { Menu } from './Menu';
import { NewListings } from './NewListings';
import { SearchCard } from './SearchCard';

export function HomeScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen>
      <ScrollBody underDock>
        <Masthead />
        <View className="gap-2">
          <Text role="heading" variant="headline">
            {t('headline')}
            {'\n'}
            <Text variant="headline" colour="brand-ink">
              {t('headlineAccent')}
            </Text>
          </Text>
          <Text colour="ink-soft">{t('pitch')}</Text>
        </View>
        <SearchCard />
        <RowGroup>
          <Row
            icon="analytics-outline"
            label={t('valuation')}
            detail={t('valuationHint')}
            onPress={() => router.push('/valuation')}
          />
        </RowGroup>
        <CityPriceCards />
        <NewListings />
        <Menu />
      </ScrollBody>
    </Screen>
  );
}
