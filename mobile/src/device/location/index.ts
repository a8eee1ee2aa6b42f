import type { Point } from '@kvadrat/core/geo';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export type PositionFailure = 'denied' | 'unavailable';

// Indoors a phone can wait for satellites for ever.
const PATIENCE_MS = 15_000;

/** Where the device is, after asking for the permission if that is still open. */
export async function currentPosition(): Promise<Point | PositionFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const fix = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), PATIENCE_MS))),
    ]);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
