import { METRES_PER_DEGREE, type Point } from '@kvadrat/core/geo';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import NativeMap, { Circle, Marker, type LatLng } from 'react-native-maps';

import { usePalette } from '@/theme';

import type { PropertyMapProps } from './types';

export type * from './types';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export function DeviceMap({
  label,
  view,
  markers = [],
  area,
  isStill,
  onPress,
  onMoved,
}: PropertyMapProps): ReactElement {
  const palette = usePalette();
  const map = useRef<NativeMap>(null);
  const { lat, lng } = view.centre;
  const delta = view.spanMetres / METRES_PER_DEGREE;
  const region = useMemo(
    () => ({ latitude: lat, longitude: lng, latitudeDelta: delta, longitudeDelta: delta }),
    [lat, lng, delta],
  );
  useEffect(() => map.current?.animateToRegion(region), [region]);

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      // Satellite pictures with street names over them.
      mapType="hybrid"
      initialRegion={region}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate, action } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        onMoved?.({
          west: longitude - longitudeDelta / 2,
          east: longitude + longitudeDelta / 2,
          south: latitude - latitudeDelta / 2,
          north: latitude + latitudeDelta / 2,
        })
      }
    >
      {area && (
        <Circle
          center={toLatLng(area.centre)}
          radius={area.radiusMetres}
          strokeColor={palette.action}
          fillColor={`${palette.action}33`}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          accessibilityLabel={marker.label}
          pinColor={palette.brand}
          onPress={marker.onPress}
        >
          {marker.text ? (
            <View
              className={`rounded-full px-2 py-1 ${marker.isSelected ? 'bg-brand' : 'bg-action'}`}
            >
              <Text className="font-semibold text-caption text-on-fill">{marker.text}</Text>
            </View>
          ) : undefined}
        </Marker>
      ))}
    </NativeMap>
  );
}
