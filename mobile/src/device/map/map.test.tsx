import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeMap, { Marker } from 'react-native-maps';

import { DeviceMap } from '.';

// The library's JavaScript side runs as it is; only the native module behind it is absent.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const centre = { lat: 43.85, lng: 18.39 };
const view = { centre, spanMetres: 1112 };

test('the map opens in satellite view, on the place asked for', () => {
  render(<DeviceMap label="Map" view={view} />);
  const { mapType, initialRegion } = screen.UNSAFE_getByType(NativeMap).props;
  expect(mapType).toBe('hybrid');
  expect(initialRegion).toMatchObject({
    latitude: 43.85,
    longitude: 18.39,
    latitudeDelta: expect.closeTo(0.01, 4),
  });
});

test('a tap on the ground places a pin, and a tap on a price does not', () => {
  const [onPress, onPrice] = [jest.fn(), jest.fn()];
  const price = { id: 'a', ...centre, label: 'Flat', text: '150.000 KM', onPress: onPrice };
  render(<DeviceMap label="Map" view={view} markers={[price]} onPress={onPress} />);
  const coordinate = { latitude: 43.86, longitude: 18.4 };
  fireEvent(screen.getByLabelText('Map'), 'mapReady', {});

  fireEvent(screen.UNSAFE_getByType(NativeMap), 'press', { nativeEvent: { coordinate } });
  fireEvent(screen.UNSAFE_getByType(NativeMap), 'press', {
    nativeEvent: { coordinate, action: 'marker-press' },
  });
  fireEvent(screen.UNSAFE_getByType(Marker), 'press');

  expect(onPress.mock.calls).toEqual([[{ lat: 43.86, lng: 18.4 }]]);
  expect(onPrice).toHaveBeenCalledTimes(1);
});
