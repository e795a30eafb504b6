import { getCalendars, getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { findNearestTown, findTimeZoneTown } from '../utils/towns';
import { usePosition } from './usePosition';

/**
 * The user's likely `{countryCode, point}`, either of which may be unknown. Without an origin,
 * the time zone is a better guide than the locale, which is en-US or en-GB on phones everywhere.
 */
export function useHomeArea(towns) {
  const { origin } = usePosition();
  return useMemo(() => {
    if (!towns) return { point: origin };
    if (origin) return { point: origin, countryCode: findNearestTown(towns, origin).countryCode };
    const town = findTimeZoneTown(towns, getCalendars()[0].timeZone);
    if (!town) return { countryCode: getLocales()[0].regionCode ?? undefined };
    return { point: { lat: town.lat, lng: town.lng }, countryCode: town.countryCode };
  }, [towns, origin]);
}
