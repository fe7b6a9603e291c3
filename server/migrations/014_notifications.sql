CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders notifications that share a created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  kind text NOT NULL,
  details jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (account_id, sequence_number);
CREATE INDEX ON notifications (site_id);
CREATE INDEX ON notifications (created_at);

-- A row exists from the first observation of a problem until its resolution.
CREATE TABLE notification_episodes (
  detector_name text NOT NULL,
  site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
  -- Identifies what has the problem, such as a room or a device.
  subject_id text NOT NULL,
  started_at timestamptz NOT NULL,
  is_reported boolean NOT NULL,
  PRIMARY KEY (detector_name, subject_id)
);
CREATE INDEX ON notification_episodes (site_id);

-- The outbox: a row exists until the mail server has accepted the notification's email.
CREATE TABLE notification_emails (
  notification_id uuid PRIMARY KEY REFERENCES notifications ON DELETE CASCADE,
  retry_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL
);

ALTER TABLE absences ADD COLUMN reported_status text NOT NULL DEFAULT 'scheduled';
CREATE INDEX ON absences (id) WHERE status <> reported_status;

CREATE INDEX ON devices (online_changed_at) WHERE NOT online;
CREATE INDEX ON desired_settings (deviated_at) WHERE deviated_at IS NOT NULL;
