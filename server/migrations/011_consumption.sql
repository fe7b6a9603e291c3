CREATE TABLE consumption_samples (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  hour_start timestamptz NOT NULL,
  kwh numeric(12, 6) NOT NULL CHECK (kwh >= 0),
  -- With the value in the key's index, sums do not read the table.
  PRIMARY KEY (device_id, hour_start) INCLUDE (kwh)
)
-- An index-only scan still reads the table for rows inserted since the last vacuum. By default that
-- can be the newest fifth of the table, which is the part that users look at.
WITH (autovacuum_vacuum_insert_scale_factor = 0.01);
