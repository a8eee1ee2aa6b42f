import { PROPERTY_TYPES, TYPE_LABELS, type PropertyType } from '@kvadrat/core/catalogue';
import { LEAST_SALES, listCityPrices, type PlaceStat } from '@kvadrat/core/market';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { useRoute } from '@/api';
import { useLanguage } from '@/i18n';
import {
  Button,
  Card,
  ChoiceChips,
  EmptyState,
  Header,
  Loaded,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Skeleton,
  Text,
} from '@/ui';

import { useStrings } from '../strings';
import { useWording } from '../useWording';
import { CityFigures, CityIndex } from './CityFigures';
import { CompareSheet } from './CompareSheet';
import { Rising } from './Rising';
import { Trends } from './Trends';

interface Props {
  type: PropertyType;
  cities: PlaceStat[];
  chosen: string[];
  onChoose: (ids: string[]) => void;
}

function Figures({ type, cities, chosen, onChoose }: Props): ReactElement {
  const t = useStrings();
  const say = useWording();
  const [isComparing, setComparing] = useState(false);
  const tooFewHint = t('tooFewHint', { least: LEAST_SALES.average });
  if (cities.length === 0)
    return <EmptyState icon="stats-chart-outline" title={t('tooFew')} hint={tooFewHint} />;

  const found = chosen.flatMap((id) => cities.find(({ location_id }) => location_id === id) ?? []);
  const shown = found.length > 0 ? found : cities.slice(0, 1);
  const ids = shown.map(({ location_id }) => location_id);
  return (
    <>
      {cities.some(({ is_sample }) => is_sample) && (
        <Notice tone="caution" icon="flask-outline" text={t('sample')} />
      )}
      {found.length < chosen.length && <Notice text={tooFewHint} />}
      <Card>
        {shown.map((city) => (
          <View key={city.location_id} className="gap-2 border-b border-line pb-4">
            <CityFigures city={city} />
            <CityIndex city={city} />
          </View>
        ))}
        <Trends type={type} ids={ids} />
        <Button
          look="secondary"
          icon="git-compare-outline"
          label={t('compare')}
          onPress={() => setComparing(true)}
        />
      </Card>
      <Rising type={type} />
      <Section title={t('allCities')}>
        <Text variant="small" colour="ink-soft">
          {tooFewHint}
        </Text>
        <RowGroup>
          {cities.map((city) => (
            <Row
              key={city.location_id}
              label={city.name}
              detail={
                city.change_pct === null
                  ? say.basis(city)
                  : `${t('monthly', { change: say.change(city.change_pct) })}\n${say.basis(city)}`
              }
              value={say.price(city)}
              onPress={() => onChoose([city.location_id])}
            />
          ))}
        </RowGroup>
      </Section>
      {isComparing && (
        <CompareSheet
          cities={cities}
          chosen={ids}
          onChange={onChoose}
          onClose={() => setComparing(false)}
        />
      )}
    </>
  );
}

export function MarketScreen(): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const { city } = useLocalSearchParams<{ city?: string }>();
  const [type, setType] = useState<PropertyType>('flat');
  const [chosen, setChosen] = useState(city ? [city] : []);
  const cities = useRoute(listCityPrices, { query: { type } });
  const page = useRef<ScrollView>(null);
  const choose = (ids: string[]): void => {
    setChosen(ids);
    page.current?.scrollTo({ y: 0 });
  };
  return (
    <Screen>
      <Header title={t('market')} subtitle={t('source')} />
      <ScrollBody ref={page}>
        <ChoiceChips
          label={t('type')}
          options={PROPERTY_TYPES.map((value) => ({ value, label: TYPE_LABELS[value][language] }))}
          value={type}
          onChange={setType}
        />
        <Loaded query={cities} skeleton={<Skeleton className="h-96" />}>
          {({ items }) => <Figures type={type} cities={items} chosen={chosen} onChoose={choose} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
