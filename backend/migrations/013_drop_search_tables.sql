-- The tables of 007 and 012 hold only derived data. 018_search_index.sql replaces them.
DROP FUNCTION note_search_changes, refresh_search CASCADE;
DROP FUNCTION refresh_branch_points, refresh_listings, fresh_listings, branch_layout, price_tags,
  place_tags;
DROP TYPE listing_run;
DROP TABLE search_changes, listings, branch_points, vocabulary;
DROP FUNCTION find_selling_branch, map_slots_to_indexes, find_min_index, project_position,
  typo_keys;
ALTER TABLE branches DROP COLUMN result_json;
DROP FUNCTION branch_json;
