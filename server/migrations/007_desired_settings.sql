-- domain/desiredSettings.js describes the columns.
CREATE TABLE desired_settings (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  field text NOT NULL,
  value text NOT NULL,
  setpoint_c double precision,
  source text NOT NULL
    CHECK (source IN ('absenceStart', 'absenceReturn', 'absenceUndo', 'schedule')),
  absence_id uuid REFERENCES absences ON DELETE CASCADE,
  slot_key text,
  apply_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'overridden')),
  unchanged_reading jsonb,
  pending_since timestamptz NOT NULL,
  resolved_at timestamptz,
  command_id uuid REFERENCES commands ON DELETE SET NULL,
  attempt_count integer NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  is_command_required boolean NOT NULL,
  deviated_at timestamptz,
  reapply_until timestamptz,
  PRIMARY KEY (device_id, field)
);
CREATE INDEX ON desired_settings (absence_id);
CREATE INDEX ON desired_settings (command_id) WHERE command_id IS NOT NULL;
CREATE INDEX ON desired_settings (device_id) WHERE status = 'pending';

-- The reconciler must see a user's command before it sends another of its own. A mode also
-- replaces the speed or setpoint of an absence, and a setpoint replaces that of a return.
CREATE FUNCTION link_user_command() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE desired_settings
  SET command_id = NEW.id
  WHERE device_id = NEW.device_id
    AND (field = NEW.field OR (NEW.field = 'mode' AND source = 'absenceStart'));
  IF NEW.field = 'setpointC' THEN
    UPDATE desired_settings
    SET setpoint_c = NEW.value::double precision
    WHERE device_id = NEW.device_id AND setpoint_c IS NOT NULL;
  END IF;
  RETURN NULL;
END
$$;
CREATE TRIGGER link_user_command AFTER INSERT ON commands
  FOR EACH ROW WHEN (NEW.source = 'user') EXECUTE FUNCTION link_user_command();

-- The devices of a removed bridge stay as they are.
CREATE FUNCTION delete_desired_settings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM desired_settings WHERE device_id = NEW.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_desired_settings AFTER UPDATE OF bridge_id ON devices
  FOR EACH ROW WHEN (NEW.bridge_id IS NULL) EXECUTE FUNCTION delete_desired_settings();

-- One row for each device field that has not confirmed an absence's start or return, or that has
-- left its absence setting without a command from the app.
CREATE VIEW absence_device_problems AS
SELECT
  absences.site_id,
  desired.absence_id,
  desired.device_id,
  CASE desired.status WHEN 'pending' THEN 'unconfirmed' ELSE 'notFollowing' END AS problem,
  CASE desired.status WHEN 'pending' THEN desired.pending_since ELSE desired.deviated_at END AS since
FROM desired_settings desired
JOIN absences ON absences.id = desired.absence_id
WHERE desired.status = 'pending' OR desired.deviated_at IS NOT NULL;
