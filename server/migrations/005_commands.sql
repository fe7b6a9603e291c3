CREATE TABLE commands (
  id uuid PRIMARY KEY,
  -- Orders commands that share a sent_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  field text NOT NULL,
  value text NOT NULL,
  source text NOT NULL CHECK (source IN ('user', 'reconciler')),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'acked', 'failed', 'timedOut')),
  reason text,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX commands_one_pending_per_field ON commands (device_id, field)
  WHERE status = 'pending';
CREATE INDEX ON commands (device_id, sequence_number);
