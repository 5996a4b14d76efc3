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
  media_key bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (token_hash, media_id)
);

CREATE INDEX media_unreferenced ON media (token_hash) WHERE NOT is_referenced;

CREATE TABLE chunks (
  media_key bigint NOT NULL,
  chunk_index integer NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (media_key, chunk_index)
);

-- Deleting gigabytes outlasts a request's timeout. So chunks are deleted with their media only up
-- to 64 MiB. Above that they become unreachable at once, and the cleanup job deletes them.
CREATE TABLE deleted_media (
  media_key bigint PRIMARY KEY
);

CREATE FUNCTION delete_or_queue_chunks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT sum(byte_count) FROM deleted_rows) > 64 * 1024 * 1024 THEN
    INSERT INTO deleted_media SELECT media_key FROM deleted_rows;
  ELSE
    DELETE FROM chunks WHERE media_key = ANY (ARRAY(SELECT media_key FROM deleted_rows));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER media_deleted AFTER DELETE ON media REFERENCING OLD TABLE AS deleted_rows
FOR EACH STATEMENT EXECUTE FUNCTION delete_or_queue_chunks();

-- Ciphertext is incompressible, and EXTERNAL skips the attempt.
ALTER TABLE backups ALTER snapshot SET STORAGE EXTERNAL;
ALTER TABLE chunks ALTER bytes SET STORAGE EXTERNAL;

-- Down Migration

DROP TABLE deleted_media, chunks, media, backups;
DROP FUNCTION delete_or_queue_chunks;
