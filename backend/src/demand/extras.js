import { EXTRAS } from '@askaround/common/schemas/demand';
import { z } from 'zod';
import { findTimeZone } from '../catalogue/timeZones.js';
import { validate } from '../core/actions.js';
import { ApiError } from '../core/apiError.js';

/** Whether a Stay's check-in is before today at the request's position. */
export function hasCheckInPassed({ extras, lat, lng }) {
  if (!extras.checkIn) return false;
  // The Swedish locale formats dates as YYYY-MM-DD.
  const today = new Date().toLocaleDateString('sv', { timeZone: findTimeZone({ lat, lng }) });
  return extras.checkIn < today;
}

/** Validates the extras of a new request against its category, and returns those to store. */
export function validateExtras({ category, extras, lat, lng }, language) {
  if (!EXTRAS[category] || Object.keys(extras ?? {}).length === 0) return {};
  const valid = validate(z.object({ extras: EXTRAS[category] }), { extras }, language).extras;
  if (hasCheckInPassed({ extras: valid, lat, lng })) {
    throw new ApiError('date_passed', {}, { field: 'extras.checkIn' });
  }
  return valid;
}
