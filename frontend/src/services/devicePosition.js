import * as Location from 'expo-location';
import { Platform } from 'react-native';

const OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 50,
  mayShowUserSettingsDialog: false,
  // Without this, browsers answer with a stale position.
  maximumAge: 0,
};

const RECENT_FIX = { maxAge: 30_000, requiredAccuracy: 200 };

const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: Math.round(coords.accuracy ?? 0),
});

let watchedFix = null;

async function getFix({ precise, isUserAction }) {
  // While it is watching, Chromium gives no new position until the device moves.
  if (Platform.OS === 'web' && watchedFix) return watchedFix;
  // A phone can take seconds over a new fix, which a start need not wait for.
  const recent = !isUserAction && (await Location.getLastKnownPositionAsync(RECENT_FIX));
  if (recent) return toFix(recent);

  const accuracy = precise ? Location.Accuracy.High : OPTIONS.accuracy;
  const options = { ...OPTIONS, accuracy, mayShowUserSettingsDialog: isUserAction };
  return toFix(await Location.getCurrentPositionAsync(options));
}

/**
 * The `position` service. A fix is `{lat, lng, accuracyM}`. A service may also bring a
 * `Control` component, which the position sheet renders with an `onChange` prop.
 */
export const devicePosition = {
  /**
   * Resolves to `{fix}` or `{problem}`, and may never settle. `ask` allows the permission prompt,
   * `isUserAction` allows Android's dialog for turning location on, and `precise` trades time for
   * accuracy.
   */
  async locate({ ask, isUserAction = false, precise }) {
    let isEnabled = true;
    try {
      isEnabled = await Location.hasServicesEnabledAsync();
      const canEnable = isUserAction && Platform.OS === 'android';
      // iOS reports every app as denied while location is switched off, so this comes first.
      if (!isEnabled && !canEnable) return { problem: 'off' };
      const permission = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (permission.status !== Location.PermissionStatus.GRANTED) {
        return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
      }
      return { fix: await getFix({ precise, isUserAction }) };
    } catch {
      return { problem: isEnabled ? 'unavailable' : 'off' };
    }
  },

  /** The fix that the device already holds, or null. Phones refuse without permission. */
  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync().catch(() => null);
    return position && toFix(position);
  },

  /** Calls `onFix` as the device moves, until the returned function is called. */
  watch(onFix) {
    // Without a watch, the origin still updates whenever the app returns to the foreground.
    const started = Location.watchPositionAsync(OPTIONS, (position) => {
      watchedFix = toFix(position);
      onFix(watchedFix);
    }).catch(() => null);
    return () => {
      watchedFix = null;
      started.then((subscription) => subscription?.remove());
    };
  },
};
