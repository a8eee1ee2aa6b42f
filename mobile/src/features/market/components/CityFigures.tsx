import { formatDecimals } from '@kvadrat/core/local';
import type { PlaceStat } from '@kvadrat/core/market';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLanguage } from '@/i18n';
import { Text } from '@/ui';

import { useStrings } from '../strings';
import { useWording } from '../useWording';

export function CityFigures({ city }: { city: PlaceStat }): ReactElement {
  const t = useStrings();
  const say = useWording();
  const { change_pct: change } = city;
  return (
    <View className="gap-0.5">
      <Text variant="strong" colour="ink-soft">
        {city.name}
      </Text>
      <Text variant="title">{say.price(city)}</Text>
      {change === null ? (
        <Text variant="small" colour="ink-faint">
          {t('noChange')}
        </Text>
      ) : (
        <Text variant="label" colour={change < 0 ? 'brand-ink' : 'good-ink'}>
          {t('monthly', { change: say.change(change) })}
        </Text>
      )}
      <Text variant="caption" colour="ink-faint">
        {say.basis(city)}
      </Text>
    </View>
  );
}

export function CityIndex({
  city: { price_index: index, month },
}: {
  city: PlaceStat;
}): ReactElement {
  const t = useStrings();
  const say = useWording();
  const language = useLanguage();
  if (!index)
    return (
      <Text variant="small" colour="ink-faint">
        {t('noIndex')}
      </Text>
    );
  return (
    <View>
      <Text variant="small">{t('index', { value: formatDecimals(index.value, language, 1) })}</Text>
      <Text variant="caption" colour="ink-faint">
        {say.indexBasis(index, month)}
      </Text>
    </View>
  );
}
