import normalizeEmail from 'validator/lib/normalizeEmail.js';

/** `ada+shop@example.com` → `ada@example.com`, for any domain. */
export const removeSubaddress = (email) => email.replace(/(?<=.)\+.*(?=@)/, '');

/** One address for all the aliases of a mailbox, including providers' own, such as Gmail's dots. */
export const getCanonicalEmail = (email) => normalizeEmail(removeSubaddress(email)) || email;
