export { routes } from './routes.js';

export const tasks = {
  // Ended boosts change no result, but would slow the search for live ones.
  cleanup_search: ({ db }) =>
    db.rows(`
      INSERT INTO search_changes
      SELECT array_agg(business_id), array_agg(seq) FROM listings
      WHERE upper(boosts) <= boosts_kept_since() HAVING count(*) > 0`),
};

export const schedule = ['17 * * * * cleanup_search'];
