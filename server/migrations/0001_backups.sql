-- Up Migration

-- token_hash is the SHA-256 of the install token. title and snapshot are base64 ciphertext.
CREATE TABLE backups (
  token_hash bytea PRIMARY KEY,
  revision uuid NOT NULL,
  write_id text,
  title text NOT NULL,
  day_count integer NOT NULL,
  date text NOT NULL,
  saved_at timestamptz NOT NULL,
  snapshot text NOT NULL,
  media_list json NOT NULL
);

-- A media holds chunks 0 to chunk_count - 1. is_referenced is true while the current snapshot
-- lists it; a referenced media cannot change.
CREATE TABLE media (
  token_hash bytea NOT NULL,
  media_id text COLLATE "C" NOT NULL,
  chunk_count integer NOT NULL,
  byte_count bigint NOT NULL,
  is_referenced boolean NOT NULL DEFAULT false,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (token_hash, media_id)
);

CREATE INDEX media_unreferenced ON media (token_hash) WHERE NOT is_referenced;

CREATE TABLE chunks (
  token_hash bytea NOT NULL,
  media_id text COLLATE "C" NOT NULL,
  chunk_index integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (token_hash, media_id, chunk_index),
  FOREIGN KEY (token_hash, media_id) REFERENCES media ON DELETE CASCADE
);

-- Ciphertext is incompressible, and EXTERNAL skips the attempt.
ALTER TABLE backups ALTER snapshot SET STORAGE EXTERNAL;
ALTER TABLE chunks ALTER bytes SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE chunks, media, backups;
