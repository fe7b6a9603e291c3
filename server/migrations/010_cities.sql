-- Filled once from the GeoNames list, by importCities.
CREATE TABLE cities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  -- The C collation lets the index serve prefix searches in a database of any locale.
  search_name text COLLATE "C" NOT NULL,
  country_code text NOT NULL,
  region_code text,
  population integer NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX ON cities (search_name);

ALTER TABLE accounts ADD FOREIGN KEY (city_id) REFERENCES cities;
ALTER TABLE sites ADD FOREIGN KEY (city_id) REFERENCES cities;
