export function createBackupQueries({ queryRows, queryValue }) {
  return {
    getBackup: (tokenHash) =>
      queryValue(
        "getBackup",
        "SELECT metadata AS value FROM backups_with_metadata WHERE token_hash = $1",
        [tokenHash],
      ),

    async getSnapshot(tokenHash) {
      const [row] = await queryRows(
        "getSnapshot",
        "SELECT metadata, snapshot, media_list FROM backups_with_metadata WHERE token_hash = $1",
        [tokenHash],
      );
      return row ? { ...row.metadata, snapshot: row.snapshot, media: row.media_list } : null;
    },

    putBackup: (tokenHash, { baseRevision, writeId, title, dayCount, date, snapshot, media }) =>
      queryValue("putBackup", "SELECT put_backup($1, $2, $3, $4, $5, $6, $7, $8) AS value", [
        tokenHash,
        baseRevision,
        writeId,
        title,
        dayCount,
        date,
        snapshot,
        JSON.stringify(media),
      ]),

    deleteBackup: (tokenHash, revision) =>
      queryValue("deleteBackup", "SELECT delete_backup($1, $2) AS value", [tokenHash, revision]),

    // pg returns bigint as a string, and float8 as a number.
    listMedia: (tokenHash) =>
      queryRows(
        "listMedia",
        `SELECT media_id AS id, chunk_count AS "chunkCount", byte_count::float8 AS "byteCount"
         FROM media WHERE token_hash = $1 ORDER BY media_id`,
        [tokenHash],
      ),

    putChunk: (tokenHash, { mediaId, chunkIndex, bytes }, { maxByteCount, maxMediaCount }) =>
      queryValue("putChunk", "SELECT put_chunk($1, $2, $3, $4, $5, $6) AS value", [
        tokenHash,
        mediaId,
        chunkIndex,
        bytes,
        maxByteCount,
        maxMediaCount,
      ]),

    getChunk: (tokenHash, { mediaId, chunkIndex }) =>
      queryValue(
        "getChunk",
        `SELECT bytes AS value FROM media JOIN chunks USING (media_key)
         WHERE token_hash = $1 AND media_id = $2 AND chunk_index = $3`,
        [tokenHash, mediaId, chunkIndex],
      ),

    deleteMedia: (tokenHash, mediaId) =>
      queryValue("deleteMedia", "SELECT delete_media($1, $2) AS value", [tokenHash, mediaId]),

    /** Deletes one batch of the chunks of deleted media. Resolves to the number deleted. */
    async deleteQueuedChunks(batchSize) {
      const rows = await queryRows(
        "deleteQueuedChunks",
        `WITH finished AS (
           DELETE FROM deleted_media
           WHERE NOT EXISTS (SELECT FROM chunks WHERE media_key = deleted_media.media_key)
         )
         DELETE FROM chunks WHERE (media_key, chunk_index) IN (
           SELECT media_key, chunk_index FROM deleted_media JOIN chunks USING (media_key)
           LIMIT $1 FOR UPDATE OF chunks SKIP LOCKED
         ) RETURNING chunk_index`,
        [batchSize],
      );
      return rows.length;
    },

    async deleteAbandonedMedia(cutoffTime) {
      const cutoff = new Date(cutoffTime);
      const rows = await queryRows(
        "listAbandonedInstalls",
        `SELECT token_hash FROM media WHERE NOT is_referenced
         GROUP BY token_hash HAVING max(uploaded_at) < $1`,
        [cutoff],
      );
      for (const row of rows) {
        await queryRows("deleteAbandonedMedia", "SELECT delete_abandoned_media($1, $2)", [
          row.token_hash,
          cutoff,
        ]);
      }
    },
  };
}
