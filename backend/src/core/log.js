import pino from 'pino';

// Database and mail errors carry the values that they refused, so only these parts are kept.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level, destination) => pino({ level, serializers: { err } }, destination);
