import type { Place } from '@kvadrat/core/places';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Icon, Sheet, Text } from '@/ui';

import { useStrings } from '../strings';
import { PlaceSearch } from './PlaceSearch';

const isInTree = ({ level }: Place): boolean => level !== 'street' && level !== 'cadastral';

interface Props {
  place: Place;
  onCorrect?: (place: Place) => void;
}

export function PinnedPlace({ place, onCorrect }: Props): ReactElement {
  const t = useStrings();
  const [isCorrecting, setCorrecting] = useState(false);
  return (
    <View className="min-h-14 flex-row items-center gap-2 rounded-lg bg-action-tint py-2 pl-3">
      <Icon name="location" colour="action-ink" />
      <View aria-live="polite" className="flex-1">
        <Text variant="strong">{place.name}</Text>
        {place.within.length > 0 && (
          <Text variant="small" colour="ink-soft">
            {place.within.join(', ')}
          </Text>
        )}
      </View>
      {onCorrect && (
        <Button look="quiet" label={t('correct')} onPress={() => setCorrecting(true)} />
      )}
      {isCorrecting && (
        <Sheet isTall title={t('correctTitle')} onClose={() => setCorrecting(false)}>
          <Text variant="small" colour="ink-soft">
            {t('correctHint')}
          </Text>
          <PlaceSearch
            accepts={isInTree}
            onChoose={(chosen) => {
              setCorrecting(false);
              onCorrect?.(chosen);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
