import { COUNTRY_CENTRE, isInCountry, OUTSIDE_COUNTRY, type Point } from '@kvadrat/core/geo';
import type { Place } from '@kvadrat/core/places';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { currentPosition } from '@/device/location';
import type { MapView } from '@/device/map';
import { useLanguage } from '@/i18n';
import { Button, FieldError, Notice, Text } from '@/ui';
import { PermissionNotice } from '@/ui/PermissionNotice';

import { useStrings } from '../strings';
import { usePlaceOf } from '../usePlaceOf';
import { PinnedPlace } from './PinnedPlace';
import { PlaceSearch } from './PlaceSearch';
import { PropertyMap } from './PropertyMap';

const WHOLE_COUNTRY: MapView = { centre: COUNTRY_CENTRE, spanMetres: 320_000 };
const closeTo = (centre: Point): MapView => ({ centre, spanMetres: 2500 });

interface Props {
  pin: Point | null | undefined;
  onChange: (pin: Point) => void;
  error?: string;
  /** The place to name in place of the one that the pin stands in. */
  placeId?: string | null;
  onCorrectPlace?: (place: Place) => void;
}

export function PinPicker({ pin, onChange, error, placeId, onCorrectPlace }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [view, setView] = useState(pin ? closeTo(pin) : WHOLE_COUNTRY);
  const place = usePlaceOf(pin, placeId);
  const isAbroad = pin ? !isInCountry(pin) : false;

  const moveTo = ({ lat, lng }: Point): void => {
    if (isInCountry({ lat, lng })) setView(closeTo({ lat, lng }));
    onChange({ lat, lng });
  };
  const locating = useMutation({ mutationFn: currentPosition });
  const locate = (): void =>
    locating.mutate(undefined, {
      onSuccess: (found) => typeof found === 'object' && moveTo(found),
    });
  // On the whole country a finger covers kilometres, so the first tap also zooms in.
  const press = view === WHOLE_COUNTRY ? moveTo : onChange;

  return (
    <View className="gap-3">
      <PlaceSearch onChoose={moveTo} onCoordinates={moveTo} />
      <Button
        look="secondary"
        icon="navigate-outline"
        label={t('myPosition')}
        isBusy={locating.isPending}
        onPress={locate}
      />
      {locating.data === 'denied' && <PermissionNotice text={t('denied')} />}
      {locating.data === 'unavailable' && <Notice tone="brand" text={t('unavailable')} />}
      <FieldError label={t('map')} error={isAbroad ? OUTSIDE_COUNTRY[language] : error} />
      {place && <PinnedPlace place={place} onCorrect={onCorrectPlace} />}
      <PropertyMap
        label={t('map')}
        view={view}
        markers={pin ? [{ id: 'pin', label: t('pin'), ...pin }] : []}
        onPress={press}
      />
      <Text variant="caption" colour="ink-faint">
        {t('tapToPin')}
      </Text>
    </View>
  );
}
