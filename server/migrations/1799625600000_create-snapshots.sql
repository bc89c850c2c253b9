-- Up Migration

-- The latest validated data of each feed.
CREATE TABLE snapshots (
  feed_name text PRIMARY KEY,
  payload jsonb NOT NULL
);

-- USD per troy ounce, one row per UTC date.
CREATE TABLE metal_days (
  date date PRIMARY KEY,
  xau double precision NOT NULL CHECK (xau > 0),
  xag double precision NOT NULL CHECK (xag > 0)
);

-- Shared by the replicas, so that each job runs once per interval.
CREATE TABLE job_schedule (
  job_name text PRIMARY KEY,
  next_run_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE job_schedule, metal_days, snapshots;
