import { searchPlaces, type Place } from '@kvadrat/core/places';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useRoute } from '@/api';
import { useDebounced } from '@/lib';
import { Field, Loaded, Row, RowGroup, Skeleton, Text } from '@/ui';

import { useStrings } from '../strings';

const MOST_SHOWN = 5;

export function PlaceSearch({ onChoose }: { onChoose: (place: Place) => void }): ReactElement {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim(), 150);
  const isSearching = typed.trim().length > 1 && q.length > 1;
  const matches = useRoute(
    searchPlaces,
    { query: { q } },
    { enabled: isSearching, isPassing: true },
  );
  const choose = (place: Place): void => {
    setTyped('');
    Keyboard.dismiss();
    onChoose(place);
  };
  return (
    <View className="gap-2">
      <Field
        label={t('search')}
        placeholder={t('example')}
        icon="search"
        value={typed}
        onChangeText={setTyped}
        maxLength={100}
        autoCorrect={false}
      />
      {isSearching && (
        <Loaded query={matches} skeleton={<Skeleton className="h-12" />}>
          {({ items }) =>
            items.length === 0 ? (
              <Text variant="small" colour="ink-soft">
                {t('noMatch')}
              </Text>
            ) : (
              <RowGroup>
                {items.slice(0, MOST_SHOWN).map((place) => (
                  <Row
                    key={place.id}
                    icon="location-outline"
                    label={place.name}
                    detail={place.within.join(', ')}
                    onPress={() => choose(place)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      )}
    </View>
  );
}
