-- The words that search reads. src/catalogue/terms/index.js builds them and defines their weights.
ALTER TABLE products
  ADD title_terms tsvector NOT NULL DEFAULT '',
  ADD description_terms tsvector NOT NULL DEFAULT '';
ALTER TABLE businesses ADD terms tsvector NOT NULL DEFAULT '';
ALTER TABLE branches ADD terms tsvector NOT NULL DEFAULT '';

-- Fills the array columns that `listings` is derived from.
CREATE FUNCTION copy_product_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.terms := tsvector_to_array(NEW.description_terms);
  RETURN NEW;
END $$;
CREATE TRIGGER copy_terms BEFORE INSERT OR UPDATE OF title, description ON products
FOR EACH ROW WHEN (NEW.description_terms <> '') EXECUTE FUNCTION copy_product_terms();

CREATE FUNCTION copy_business_terms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.name_terms := tsvector_to_array(ts_filter(NEW.terms, '{a}'));
  NEW.description_terms := tsvector_to_array(ts_filter(NEW.terms, '{b,c}'));
  RETURN NEW;
END $$;
CREATE TRIGGER copy_terms BEFORE INSERT OR UPDATE OF name, description ON businesses
FOR EACH ROW WHEN (NEW.terms <> '') EXECUTE FUNCTION copy_business_terms();
