export { interpretationSchema } from './interpretation.js';
export { buildLevels } from './levels.js';
export { interpretQuery } from './query.js';
export { findListingsForRequest } from './requests.js';
