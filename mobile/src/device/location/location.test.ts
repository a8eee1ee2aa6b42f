import * as location from 'expo-location';

import { currentPosition } from '.';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 43.85, longitude: 18.39 } })),
}));

test('the position is given once it is allowed', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await currentPosition()).toBe('denied');
  expect(await currentPosition()).toEqual({ lat: 43.85, lng: 18.39 });
});

test('with location switched off, or no fix for long, the wait ends', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync
    .mockRejectedValueOnce(new Error('off'))
    .mockReturnValueOnce(new Promise(() => undefined));
  expect(await currentPosition()).toBe('unavailable');
  const waiting = currentPosition();
  await jest.runAllTimersAsync();
  expect(await waiting).toBe('unavailable');
});
