-- A row exists while the site has an open absence, an enabled schedule or unfinished work.
CREATE TABLE site_plans (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  planned_at timestamptz NOT NULL,
  -- The earliest of the site's deadlines: absence start and return, transitions, retries.
  next_run_at timestamptz NOT NULL,
  -- Set when a run fails, so that one site cannot hold up the others.
  suspended_until timestamptz
);
CREATE INDEX ON site_plans (next_run_at);

-- Written by planning runs.
CREATE TABLE bridge_plans (
  bridge_id text PRIMARY KEY REFERENCES bridges ON DELETE CASCADE,
  revision integer NOT NULL,
  settings_hash text NOT NULL,
  -- The last bridge_syncs.sync_count that a run has seen.
  sync_count integer NOT NULL,
  -- Set until the bridge has received the revision that holds the user's last absence change.
  change_revision integer,
  changed_at timestamptz,
  -- The last known values, in case the bridge still runs a cancelled or postponed start.
  undo_settings jsonb NOT NULL
);

-- Written by the bridge's connection.
CREATE TABLE bridge_syncs (
  bridge_id text PRIMARY KEY REFERENCES bridges ON DELETE CASCADE,
  -- How many syncRequests the bridge has answered, and on which connection it answered the last.
  sync_count integer NOT NULL DEFAULT 1,
  connection_number integer NOT NULL,
  applied_settings jsonb NOT NULL,
  received_revision integer NOT NULL DEFAULT 0
);

CREATE TABLE site_warm_ups (
  site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
  history_end_at timestamptz NOT NULL,
  -- { warmUpProfile, setpointsByMode } by device ID.
  devices jsonb NOT NULL
);

-- Changes that call for a planning run. The triggers below only append to it, so no writer of
-- states or devices waits for a run, and none can forget to request one.
CREATE TABLE planning_requests (
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  -- Set when the change is that this device came back online.
  reconnected_device_id uuid
);
CREATE INDEX ON planning_requests (site_id);

CREATE FUNCTION request_planning(changed_site_id uuid, device_id uuid DEFAULT NULL)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO planning_requests (site_id, reconnected_device_id)
  SELECT site_id, device_id FROM site_plans WHERE site_id = changed_site_id;
END
$$;

CREATE FUNCTION request_planning_for_site() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM request_planning(NEW.id);
  RETURN NULL;
END
$$;
CREATE TRIGGER request_planning AFTER UPDATE OF timezone, is_schedule_paused ON sites
  FOR EACH ROW EXECUTE FUNCTION request_planning_for_site();

CREATE FUNCTION request_planning_for_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM request_planning(NEW.site_id, CASE WHEN NEW.online AND NOT OLD.online THEN NEW.id END);
  RETURN NULL;
END
$$;
CREATE TRIGGER request_planning AFTER INSERT OR UPDATE ON devices
  FOR EACH ROW EXECUTE FUNCTION request_planning_for_device();

CREATE FUNCTION request_planning_for_state() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM request_planning(site_id) FROM devices WHERE id = NEW.device_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER request_planning_on_insert AFTER INSERT ON device_states
  FOR EACH ROW EXECUTE FUNCTION request_planning_for_state();
CREATE TRIGGER request_planning_on_update AFTER UPDATE ON device_states
  FOR EACH ROW
  WHEN (
    (OLD.mode, OLD.setpoint_c, OLD.fan_speed)
    IS DISTINCT FROM (NEW.mode, NEW.setpoint_c, NEW.fan_speed)
  )
  EXECUTE FUNCTION request_planning_for_state();

CREATE FUNCTION request_planning_for_bridge() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM request_planning(site_id) FROM bridges WHERE id = NEW.bridge_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER request_planning AFTER INSERT OR UPDATE ON bridge_syncs
  FOR EACH ROW EXECUTE FUNCTION request_planning_for_bridge();
