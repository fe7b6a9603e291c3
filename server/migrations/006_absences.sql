CREATE TABLE absences (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  return_at timestamptz NOT NULL CHECK (return_at > start_at),
  status text NOT NULL CHECK (status IN ('scheduled', 'active', 'ended', 'cancelled')),
  is_ventilation_enabled boolean NOT NULL,
  is_preheat_enabled boolean NOT NULL,
  -- When the server changed the status, which is later than the deadline after an outage.
  started_at timestamptz,
  ended_at timestamptz,
  -- An AbsenceEntry by device ID: the setting of the absence and the prior value.
  entries jsonb NOT NULL,
  -- The derived fields of the Absence record, as last published.
  progress jsonb NOT NULL,
  revision integer NOT NULL
);
CREATE UNIQUE INDEX absences_one_open_per_site ON absences (site_id)
  WHERE status IN ('scheduled', 'active');
CREATE INDEX ON absences (site_id, sequence_number);
