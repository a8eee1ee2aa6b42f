import { fold } from '@kvadrat/core/local';
import { MOST_COMPARED, type PlaceStat } from '@kvadrat/core/market';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Chip, Field, Sheet, Text } from '@/ui';

import { useStrings } from '../strings';

interface Props {
  cities: PlaceStat[];
  chosen: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function CompareSheet({ cities, chosen, onChange, onClose }: Props): ReactElement {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const [ids, setIds] = useState(chosen);
  const isFull = ids.length === MOST_COMPARED;
  const offered = cities.filter(
    ({ location_id, name }) =>
      ids.includes(location_id) || (!isFull && fold(name).includes(fold(typed))),
  );
  const toggle = (id: string): void => {
    const next = ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];
    setIds(next);
    setTyped('');
    if (next.length > 0) onChange(next);
  };
  return (
    <Sheet isTall title={t('compare')} onClose={onClose}>
      <Text colour="ink-soft">{t('compareHint', { most: MOST_COMPARED })}</Text>
      <View className="flex-row items-center gap-2">
        <Field
          hidesLabel
          className="flex-1"
          icon="search"
          label={t('findCity')}
          placeholder={t('findCity')}
          value={typed}
          onChangeText={setTyped}
        />
        <Button label={t('done')} disabled={ids.length === 0} onPress={onClose} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {offered.map(({ location_id, name }) => (
          <Chip
            key={location_id}
            role="checkbox"
            label={name}
            isSelected={ids.includes(location_id)}
            onPress={() => toggle(location_id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
