import pino from 'pino';

// Database and mail errors carry the values that they refused, so only these parts are kept.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

// Lines go out in batches, as a write for each call would cost a twentieth of a search. pino
// flushes the rest when the process exits.
const toStdout = () => pino.destination({ sync: false, minLength: 8192, periodicFlush: 200 });

export const createLog = (level) => pino({ level, serializers: { err } }, toStdout());
