import { HOUR_MS, type GeoPoint } from '@cotiza/domain';
import * as Location from 'expo-location';

const PATIENCE_MS = 12_000;

/** Indoors or with no data a new fix may never come, and the phone's last one serves. */
async function bestFix(mayShowUserSettingsDialog: boolean) {
  // On the web, a fix comes from the browser's cache unless `maximumAge` is 0.
  const options = {
    accuracy: Location.Accuracy.Balanced,
    maximumAge: 0,
    mayShowUserSettingsDialog,
  };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fix = await Promise.race([
    Location.getCurrentPositionAsync(options).catch(() => null),
    new Promise<null>(resolve => {
      timer = setTimeout(resolve, PATIENCE_MS, null);
    }),
  ]);
  clearTimeout(timer);
  return fix ?? Location.getLastKnownPositionAsync({ maxAge: HOUR_MS });
}

/**
 * Null when the permission is refused, location is off, or the phone has no fix. Unless `quietly`,
 * Android offers to switch location on.
 */
export async function locateDevice(quietly: boolean): Promise<GeoPoint | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted)
      return null;
    const fix = await bestFix(!quietly);
    return fix && { lat: fix.coords.latitude, lng: fix.coords.longitude };
  } catch {
    return null;
  }
}
