-- A bridge's identity and connection. The row outlives every pairing.
CREATE TABLE bridge_registrations (
  id text PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  firmware_version text,
  started_at timestamptz,
  last_seen timestamptz NOT NULL,
  is_connected boolean NOT NULL DEFAULT false,
  -- Incremented by each hello, so that all processes agree on which connection is the newest.
  connection_number integer NOT NULL DEFAULT 0,
  removal_count integer NOT NULL DEFAULT 0,
  previous_account_id uuid REFERENCES accounts ON DELETE SET NULL
);
CREATE INDEX ON bridge_registrations (previous_account_id);

-- A row exists while the bridge is paired.
CREATE TABLE bridges (
  id text PRIMARY KEY REFERENCES bridge_registrations,
  -- No cascade: deleting a site must not bypass the supervision contract check.
  site_id uuid NOT NULL REFERENCES sites,
  usable boolean NOT NULL DEFAULT false,
  supervision_contract boolean NOT NULL DEFAULT false,
  update_state text NOT NULL DEFAULT 'none'
    CHECK (update_state IN ('none', 'updating', 'done', 'failed')),
  update_version text,
  update_progress_pct integer,
  update_failure_reason text,
  update_expires_at timestamptz,
  paired_at timestamptz NOT NULL
);
CREATE INDEX ON bridges (site_id);
CREATE INDEX ON bridges (update_expires_at) WHERE update_state = 'updating';

CREATE TABLE firmware_releases (
  version text PRIMARY KEY,
  archive bytea NOT NULL,
  -- Base64, as received in the X-Signature header.
  signature text NOT NULL,
  published_at timestamptz NOT NULL
);
