import * as Location from 'expo-location';

// Past this, a fix is too loose to say which distance band a seller is in.
const PRECISE_WITHIN_M = 500;

// Without `maximumAge`, browsers answer with a stale position.
const OPTIONS = { accuracy: Location.Accuracy.Balanced, distanceInterval: 50, maximumAge: 0 };

const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  approximate: coords.accuracy > PRECISE_WITHIN_M,
});

/**
 * The `position` service. A fix is `{lat, lng, approximate}`. A service may also bring a
 * `Control` component, which the position sheet renders with an `onChange` prop.
 */
export const devicePosition = {
  /**
   * Gives `{fix}` or `{problem}`, and may never settle. The system's permission prompt shows only
   * with `ask`.
   */
  async locate({ ask }) {
    try {
      // iOS reports every app as denied while location is switched off, so this comes first.
      if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
      const permission = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (permission.status !== Location.PermissionStatus.GRANTED) {
        return { problem: permission.canAskAgain ? 'denied' : 'blocked' };
      }
      return { fix: toFix(await Location.getCurrentPositionAsync(OPTIONS)) };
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
    const started = Location.watchPositionAsync(OPTIONS, (position) =>
      onFix(toFix(position)),
    ).catch(() => null);
    return () => {
      started.then((subscription) => subscription?.remove());
    };
  },
};
