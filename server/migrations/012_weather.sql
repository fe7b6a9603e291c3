CREATE TABLE weather_snapshots (
  city_id integer PRIMARY KEY REFERENCES cities,
  temp_c double precision NOT NULL,
  condition text NOT NULL,
  fetched_at timestamptz NOT NULL
);

CREATE TABLE outdoor_air_measurements (
  city_id integer PRIMARY KEY REFERENCES cities,
  pm25 double precision NOT NULL,
  no2 double precision NOT NULL,
  measured_at timestamptz NOT NULL
);
