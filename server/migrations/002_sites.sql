CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  name text NOT NULL,
  timezone text NOT NULL,
  city_id integer,
  is_schedule_paused boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sites (account_id);

CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  name text NOT NULL,
  sort_order integer NOT NULL
);
CREATE INDEX ON rooms (site_id);
