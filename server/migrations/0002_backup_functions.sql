-- Up Migration

-- Each write is one function call, and so one transaction and one round trip: a server process
-- that dies leaves no transaction open. Each function first takes the install's lock, which
-- serialises that install's writes across processes. A refused write changes nothing and returns
-- a JSON object with an errorCode.

CREATE FUNCTION lock_install(_token_hash bytea) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtextextended(encode(_token_hash, 'hex'), 0));
END $$;

CREATE VIEW backups_with_metadata AS
SELECT *, json_build_object(
  'revision', revision,
  'writeId', write_id,
  'title', title,
  'dayCount', day_count,
  'date', date,
  'savedAt', to_char(saved_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
) AS metadata
FROM backups;

CREATE FUNCTION build_result(_token_hash bytea, _error_code text) RETURNS json
LANGUAGE plpgsql AS $$
BEGIN
  RETURN json_build_object(
    'errorCode', _error_code,
    'current', (SELECT metadata FROM backups_with_metadata WHERE token_hash = _token_hash)
  );
END $$;

CREATE FUNCTION put_backup(
  _token_hash bytea, _base_revision uuid, _write_id text, _title text, _day_count integer,
  _date text, _snapshot text, _media_list json
) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  _revision uuid;
  _has_same_media boolean;
  _media_ids text[];
  _missing_ids text[];
  _metadata json;
BEGIN
  PERFORM lock_install(_token_hash);
  SELECT revision, media_list::text = _media_list::text INTO _revision, _has_same_media
  FROM backups WHERE token_hash = _token_hash;

  IF _revision IS DISTINCT FROM _base_revision THEN
    -- The retry of a write that is already current succeeds.
    PERFORM FROM backups
    WHERE token_hash = _token_hash AND _has_same_media
      AND (write_id, title, day_count, date, snapshot)
        IS NOT DISTINCT FROM (_write_id, _title, _day_count, _date, _snapshot);
    RETURN build_result(_token_hash, CASE WHEN NOT FOUND THEN 'conflict' END);
  END IF;

  -- Referenced media cannot change, so an unchanged list needs no check.
  IF _has_same_media IS NOT TRUE THEN
    SELECT
      coalesce(array_agg(listed.id), '{}'),
      array_agg(listed.id) FILTER (WHERE listed."chunkCount" IS DISTINCT FROM (
        SELECT chunk_count FROM media WHERE token_hash = _token_hash AND media_id = listed.id
      ))
    INTO _media_ids, _missing_ids
    FROM json_to_recordset(_media_list) AS listed (id text, "chunkCount" integer);
    IF _missing_ids IS NOT NULL THEN
      RETURN json_build_object('errorCode', 'missingMedia', 'mediaIds', _missing_ids);
    END IF;

    -- Unreferenced media is kept: it may be another phone's upload in progress.
    DELETE FROM media
    WHERE token_hash = _token_hash AND is_referenced
      AND media_id NOT IN (SELECT unnest(_media_ids));
    UPDATE media SET is_referenced = true
    WHERE token_hash = _token_hash AND NOT is_referenced AND media_id = ANY (_media_ids);
  END IF;

  UPDATE backups_with_metadata SET
    revision = gen_random_uuid(), write_id = _write_id, title = _title, day_count = _day_count,
    date = _date, saved_at = now(), snapshot = _snapshot, media_list = _media_list
  WHERE token_hash = _token_hash
  RETURNING metadata INTO _metadata;
  IF NOT FOUND THEN
    INSERT INTO backups_with_metadata
      (token_hash, revision, write_id, title, day_count, date, saved_at, snapshot, media_list)
    VALUES (
      _token_hash, gen_random_uuid(), _write_id, _title, _day_count, _date, now(), _snapshot,
      _media_list
    )
    RETURNING metadata INTO _metadata;
  END IF;
  RETURN json_build_object('current', _metadata);
END $$;

CREATE FUNCTION delete_backup(_token_hash bytea, _revision uuid) RETURNS json
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_install(_token_hash);
  PERFORM FROM backups WHERE token_hash = _token_hash AND revision IS DISTINCT FROM _revision;
  IF FOUND THEN
    RETURN build_result(_token_hash, 'conflict');
  END IF;
  DELETE FROM backups WHERE token_hash = _token_hash;
  DELETE FROM media WHERE token_hash = _token_hash;
  RETURN '{}';
END $$;

CREATE FUNCTION put_chunk(
  _token_hash bytea, _media_id text, _chunk_index integer, _bytes bytea,
  _max_byte_count bigint, _max_media_count integer
) RETURNS json LANGUAGE plpgsql AS $$
DECLARE
  _media media;
BEGIN
  PERFORM lock_install(_token_hash);
  SELECT * INTO _media FROM media WHERE token_hash = _token_hash AND media_id = _media_id;
  IF _chunk_index < _media.chunk_count THEN
    RETURN '{}';
  ELSIF _media.is_referenced THEN
    RETURN json_build_object('errorCode', 'mediaInUse');
  ELSIF _chunk_index > coalesce(_media.chunk_count, 0) THEN
    RETURN json_build_object('errorCode', 'missingMedia', 'mediaIds', ARRAY[_media_id]);
  END IF;

  PERFORM FROM media WHERE token_hash = _token_hash
  HAVING coalesce(sum(byte_count), 0) + length(_bytes) > _max_byte_count
    OR (_chunk_index = 0 AND count(*) >= _max_media_count);
  IF FOUND THEN
    RETURN json_build_object('errorCode', 'quotaExceeded');
  END IF;

  INSERT INTO media (token_hash, media_id, chunk_count, byte_count)
  VALUES (_token_hash, _media_id, 1, length(_bytes))
  ON CONFLICT (token_hash, media_id) DO UPDATE SET
    chunk_count = media.chunk_count + 1,
    byte_count = media.byte_count + length(_bytes),
    uploaded_at = now()
  RETURNING * INTO _media;
  INSERT INTO chunks (media_key, chunk_index, bytes)
  VALUES (_media.media_key, _chunk_index, _bytes);
  RETURN '{}';
END $$;

CREATE FUNCTION delete_media(_token_hash bytea, _media_id text) RETURNS json
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_install(_token_hash);
  PERFORM FROM media WHERE token_hash = _token_hash AND media_id = _media_id AND is_referenced;
  IF FOUND THEN
    RETURN json_build_object('errorCode', 'mediaInUse');
  END IF;
  DELETE FROM media WHERE token_hash = _token_hash AND media_id = _media_id;
  RETURN '{}';
END $$;

-- One recent chunk keeps all of the install's unreferenced media, so a slow upload can finish.
CREATE FUNCTION delete_abandoned_media(_token_hash bytea, _cutoff timestamptz) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_install(_token_hash);
  PERFORM FROM media
  WHERE token_hash = _token_hash AND NOT is_referenced AND uploaded_at >= _cutoff;
  IF NOT FOUND THEN
    DELETE FROM media WHERE token_hash = _token_hash AND NOT is_referenced;
  END IF;
END $$;

-- Down Migration

DROP FUNCTION delete_abandoned_media, delete_media, put_chunk, delete_backup, put_backup,
  build_result, lock_install;
DROP VIEW backups_with_metadata;
