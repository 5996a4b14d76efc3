-- Up Migration

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  received_at timestamptz NOT NULL DEFAULT now(),
  text text NOT NULL,
  diagnostics json
);

CREATE INDEX feedback_received_at ON feedback (received_at);

-- Down Migration

DROP TABLE feedback;
