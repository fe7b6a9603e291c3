-- The operator's guides. The built-in ones are files in guides/content.
CREATE TABLE guides (
  -- The model in lower case, so that matching does not depend on the database's collation.
  model_key text NOT NULL,
  locale text NOT NULL,
  model text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (model_key, locale)
);
