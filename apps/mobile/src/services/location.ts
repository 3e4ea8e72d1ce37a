import type { GeoPoint } from '@cotiza/domain';
import * as Location from 'expo-location';

const PATIENCE_MS = 12_000;

async function askPhone(): Promise<GeoPoint | null> {
  // On the web, a fix comes from the browser's cache unless `maximumAge` is 0.
  const options = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };
  const { coords } = await Location.getCurrentPositionAsync(options);
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Null when the permission is refused, location is off, or no fix comes in time. */
export async function locateDevice() {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted)
      return null;
    return await Promise.race([
      askPhone(),
      new Promise<null>(resolve => setTimeout(resolve, PATIENCE_MS, null)),
    ]);
  } catch {
    return null;
  }
}
