import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

/** The day on the device's calendar, such as "2027-03-01". */
export const dayOf = (moment) => formatISO(moment, { representation: 'date' });

export const dayIn = (days) => dayOf(addDays(new Date(), days));
