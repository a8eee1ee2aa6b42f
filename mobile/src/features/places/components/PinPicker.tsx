import { COUNTRY_CENTRE, isInCountry, OUTSIDE_COUNTRY, type Point } from '@kvadrat/core/geo';
import { fullPlaceName, getPlaceAt } from '@kvadrat/core/places';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRoute } from '@/api';
import type { MapView } from '@/device/map';
import { useLanguage } from '@/i18n';
import { FieldError, Notice, Text } from '@/ui';

import { useStrings } from '../strings';
import { PlaceSearch } from './PlaceSearch';
import { PropertyMap } from './PropertyMap';

const WHOLE_COUNTRY: MapView = { centre: COUNTRY_CENTRE, spanMetres: 320_000 };
const closeTo = (centre: Point): MapView => ({ centre, spanMetres: 2500 });

interface Props {
  pin: Point | null | undefined;
  onChange: (pin: Point) => void;
  error?: string;
}

export function PinPicker({ pin, onChange, error }: Props): ReactElement {
  const t = useStrings();
  const language = useLanguage();
  const [view, setView] = useState(pin ? closeTo(pin) : WHOLE_COUNTRY);
  const isAbroad = pin ? !isInCountry(pin) : false;
  const { data: place } = useRoute(
    getPlaceAt,
    { query: pin ?? COUNTRY_CENTRE },
    { enabled: Boolean(pin) && !isAbroad },
  );
  return (
    <View className="gap-3">
      <PlaceSearch
        onChoose={({ lat, lng }) => {
          setView(closeTo({ lat, lng }));
          onChange({ lat, lng });
        }}
      />
      <PropertyMap
        label={t('map')}
        view={view}
        markers={pin ? [{ id: 'pin', label: t('pin'), ...pin }] : []}
        onPress={onChange}
      />
      <Text variant="caption" colour="ink-faint">
        {t('tapToPin')}
      </Text>
      {pin && place && <Notice icon="location" text={fullPlaceName(place)} />}
      <FieldError label={t('map')} error={isAbroad ? OUTSIDE_COUNTRY[language] : error} />
    </View>
  );
}
