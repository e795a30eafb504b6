import * as Location from 'expo-location';
import { Platform } from 'react-native';

const OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 50,
  mayShowUserSettingsDialog: false,
  // Without this, browsers answer with a stale position.
  maximumAge: 0,
};

const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: Math.round(coords.accuracy ?? 0),
});

let watchedFix = null;

/**
 * The `position` service. A fix is `{lat, lng, accuracyM}`. A service may also bring a
 * `Control` component, which the position sheet renders with an `onChange` prop.
 */
export const devicePosition = {
  /**
   * Gives `{fix}` or `{problem}`, and may never settle. The system's prompts show only with `ask`,
   * and `precise` trades time for accuracy.
   */
  async locate({ ask, precise }) {
    try {
      // iOS reports every app as denied while location is switched off, so this comes first.
      if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
      const permission = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (permission.status !== Location.PermissionStatus.GRANTED) {
        return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
      }
      // While it is watching, Chromium gives no new position until the device moves.
      if (Platform.OS === 'web' && watchedFix) return { fix: watchedFix };
      const accuracy = precise ? Location.Accuracy.High : OPTIONS.accuracy;
      const options = { ...OPTIONS, accuracy, mayShowUserSettingsDialog: ask };
      return { fix: toFix(await Location.getCurrentPositionAsync(options)) };
    } catch {
      return { problem: 'unavailable' };
    }
  },

  /** The fix that the device already holds, or null. Phones refuse without permission. */
  async lastKnown() {
    const position = await Location.getLastKnownPositionAsync().catch(() => null);
    return position && toFix(position);
  },

  /** Calls `onFix` as the device moves, until the returned function is called. */
  watch(onFix) {
    // A watch that can't start costs only the offer to refresh.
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
