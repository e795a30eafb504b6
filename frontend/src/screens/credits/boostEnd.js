import { addHours } from 'date-fns/addHours';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

/** When a boost bought now would end. It starts once the running one is over. */
export const getBoostEnd = ({ boostedUntil }, days) =>
  addHours(boostedUntil ?? Date.now(), 24 * days);

/** "Sunday, 10:30", or with the date from a week on, where a weekday alone could mean today. */
export const formatEnd = (format, time) =>
  format.date(time, differenceInCalendarDays(time, Date.now()) < 7 ? 'EEEE, p' : 'EEE d MMM, p');
