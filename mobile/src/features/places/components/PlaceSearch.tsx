import type { Point } from '@kvadrat/core/geo';
import { searchPlaces, type Place } from '@kvadrat/core/places';
import { parseCoordinates } from '@kvadrat/core/posting';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useRoute } from '@/api';
import { useDebounced } from '@/lib';
import { Field, Loaded, Row, RowGroup, Skeleton, Text } from '@/ui';

import { useStrings } from '../strings';

const MOST_SHOWN = 5;
const LONGEST_NAME = 100;

interface Props {
  onChoose: (place: Place) => void;
  /** Lets the same box take pasted coordinates or a map link. */
  onCoordinates?: (spot: Point) => void;
  accepts?: (place: Place) => boolean;
}

export function PlaceSearch({
  onChoose,
  onCoordinates,
  accepts = () => true,
}: Props): ReactElement {
  const t = useStrings();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim().slice(0, LONGEST_NAME), 150);
  const spot = onCoordinates && parseCoordinates(typed);
  const isSearching = !spot && typed.trim().length > 1 && q.length > 1;
  const matches = useRoute(
    searchPlaces,
    { query: { q } },
    { enabled: isSearching, isPassing: true },
  );
  const finish = (report: () => void): void => {
    setTyped('');
    Keyboard.dismiss();
    report();
  };
  return (
    <View className="gap-2">
      <Field
        label={t('search')}
        placeholder={t(onCoordinates ? 'exampleOrCoordinates' : 'example')}
        icon="search"
        value={typed}
        onChangeText={setTyped}
        maxLength={2000}
        autoCorrect={false}
      />
      {spot && (
        <RowGroup>
          <Row
            icon="locate-outline"
            label={t('useCoordinates')}
            detail={`${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}`}
            onPress={() => finish(() => onCoordinates(spot))}
          />
        </RowGroup>
      )}
      {isSearching && (
        <Loaded query={matches} skeleton={<Skeleton className="h-12" />}>
          {({ items }) =>
            !items.some(accepts) ? (
              <Text variant="small" colour="ink-soft">
                {t('noMatch')}
              </Text>
            ) : (
              <RowGroup>
                {items
                  .filter(accepts)
                  .slice(0, MOST_SHOWN)
                  .map((place) => (
                    <Row
                      key={place.id}
                      icon="location-outline"
                      label={place.name}
                      detail={place.within.join(', ')}
                      onPress={() => finish(() => onChoose(place))}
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
