-- The words that search reads. src/catalogue/terms/index.js builds them and defines their weights.
ALTER TABLE products
  DROP terms,
  ADD title_terms tsvector NOT NULL DEFAULT '',
  ADD description_terms tsvector NOT NULL DEFAULT '';
ALTER TABLE businesses
  DROP name_terms,
  DROP description_terms,
  ADD terms tsvector NOT NULL DEFAULT '';
ALTER TABLE branches ADD terms tsvector NOT NULL DEFAULT '';
