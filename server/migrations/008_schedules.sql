CREATE TABLE schedules (
  room_id uuid PRIMARY KEY REFERENCES rooms ON DELETE CASCADE,
  enabled boolean NOT NULL,
  is_early_start_enabled boolean NOT NULL,
  transitions jsonb NOT NULL
);
