import { listPlaces, type Place } from '@kvadrat/core/places';
import { useState, type ReactElement } from 'react';

import { useRoute } from '@/api';
import { PlaceSearch } from '@/features/places';
import { Loaded, Row, RowGroup, Sheet } from '@/ui';

import { useStrings } from '../strings';

interface Props {
  onChoose: (placeId: string | undefined) => void;
  onClose: () => void;
}

/** Walks from city to municipality to neighbourhood, or finds any of them by name. */
export function PlaceSheet({ onChoose, onClose }: Props): ReactElement {
  const t = useStrings();
  const [path, setPath] = useState<Place[]>([]);
  const parent = path.at(-1);
  const choices = useRoute(listPlaces, { query: { parent_id: parent?.id } });
  return (
    <Sheet key={parent?.id} isTall title={parent?.name ?? t('place')} onClose={onClose}>
      <PlaceSearch
        accepts={({ level }) => level !== 'street' && level !== 'cadastral'}
        onChoose={({ id }) => onChoose(id)}
      />
      <RowGroup>
        {parent && (
          <Row icon="arrow-back" label={t('back')} onPress={() => setPath(path.slice(0, -1))} />
        )}
        <Row
          icon="location-outline"
          label={parent ? t('allOf', { name: parent.name }) : t('everywhere')}
          onPress={() => onChoose(parent?.id)}
        />
      </RowGroup>
      <Loaded query={choices}>
        {({ items }) => (
          <RowGroup>
            {items.map((place) => (
              <Row
                key={place.id}
                label={place.name}
                onPress={() =>
                  place.has_children ? setPath([...path, place]) : onChoose(place.id)
                }
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}
