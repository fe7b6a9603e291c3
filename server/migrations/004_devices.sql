CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  -- Null once the bridge is removed: the device then counts in consumption only.
  bridge_id text REFERENCES bridges,
  local_id text NOT NULL,
  -- The bridge's latest description, kept to tell whether the next one differs.
  announcement jsonb NOT NULL DEFAULT '{}',
  room_id uuid REFERENCES rooms ON DELETE SET NULL,
  name text NOT NULL,
  is_name_edited boolean NOT NULL DEFAULT false,
  kind text NOT NULL,
  is_kind_edited boolean NOT NULL DEFAULT false,
  model text NOT NULL,
  online boolean NOT NULL,
  online_changed_at timestamptz NOT NULL,
  capabilities text[] NOT NULL,
  modes text[] NOT NULL,
  setpoint_range jsonb,
  min_fan_speed integer NOT NULL DEFAULT 0,
  max_fan_speed integer,
  temperature_medium text NOT NULL,
  suggested_room_name text,
  is_pilot_wire boolean NOT NULL DEFAULT false,
  heat_pump_id uuid REFERENCES devices ON DELETE SET NULL,
  tank_volume_litres double precision,
  UNIQUE (bridge_id, local_id)
);
CREATE INDEX ON devices (site_id);
CREATE INDEX ON devices (room_id);
CREATE INDEX ON devices (heat_pump_id);

-- Both state tables are updated constantly; the fill factor leaves space for heap-only updates.
CREATE TABLE device_states (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  ts timestamptz NOT NULL,
  temp_c double precision,
  setpoint_c double precision,
  mode text,
  hot_water_pct double precision,
  hot_water_litres double precision,
  air_quality_index integer,
  co2ppm integer,
  fan_speed integer
) WITH (fillfactor = 50);

-- The newest state of each 5-minute interval, with the interval's maximum air_quality_index and
-- co2ppm.
CREATE TABLE device_state_history (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  interval_start timestamptz NOT NULL,
  ts timestamptz NOT NULL,
  temp_c double precision,
  setpoint_c double precision,
  mode text,
  hot_water_pct double precision,
  hot_water_litres double precision,
  air_quality_index integer,
  co2ppm integer,
  fan_speed integer,
  PRIMARY KEY (device_id, interval_start)
) WITH (fillfactor = 80);
CREATE INDEX ON device_state_history (interval_start);
