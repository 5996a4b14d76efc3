import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

const countBytes = (chunks) => chunks.reduce((total, bytes) => total + bytes.length, 0);

function toMetadata(backup) {
  if (!backup) return null;
  const { writeId, title, dayCount, date } = backup.content;
  return { revision: backup.revision, writeId, title, dayCount, date, savedAt: backup.savedAt };
}

function isReferenced({ backup }, mediaId) {
  return Boolean(backup?.content.media.some(({ id }) => id === mediaId));
}

function isCurrentRevision({ backup }, revision) {
  return backup?.revision === revision?.toLowerCase();
}

/** The cloud copy methods of the store. None awaits, so each is atomic. */
export function createMemoryBackups() {
  const installs = new Map();

  function getInstall(tokenHash) {
    const key = tokenHash.toString("hex");
    if (!installs.has(key)) installs.set(key, { backup: null, chunksByMediaId: new Map() });
    return installs.get(key);
  }

  return {
    getBackup: async (tokenHash) => toMetadata(getInstall(tokenHash).backup),

    async getSnapshot(tokenHash) {
      const { backup } = getInstall(tokenHash);
      return backup && { ...toMetadata(backup), ...backup.content };
    },

    async putBackup(tokenHash, { baseRevision, ...content }) {
      const install = getInstall(tokenHash);
      const { backup: previousBackup, chunksByMediaId } = install;
      if (!isCurrentRevision(install, baseRevision)) {
        const isRetry = isDeepStrictEqual(previousBackup?.content, content);
        return { errorCode: isRetry ? null : "conflict", current: toMetadata(previousBackup) };
      }

      const mediaIds = content.media
        .filter(({ id, chunkCount }) => chunksByMediaId.get(id)?.length !== chunkCount)
        .map(({ id }) => id);
      if (mediaIds.length > 0) return { errorCode: "missingMedia", mediaIds };

      install.backup = { revision: randomUUID(), savedAt: new Date().toISOString(), content };
      for (const { id } of previousBackup?.content.media ?? []) {
        if (!isReferenced(install, id)) chunksByMediaId.delete(id);
      }
      return { current: toMetadata(install.backup) };
    },

    async deleteBackup(tokenHash, revision) {
      const install = getInstall(tokenHash);
      if (install.backup && !isCurrentRevision(install, revision)) {
        return { errorCode: "conflict", current: toMetadata(install.backup) };
      }
      install.backup = null;
      install.chunksByMediaId.clear();
      return {};
    },

    async listMedia(tokenHash) {
      const { chunksByMediaId } = getInstall(tokenHash);
      return [...chunksByMediaId.keys()].sort().map((id) => {
        const chunks = chunksByMediaId.get(id);
        return { id, chunkCount: chunks.length, byteCount: countBytes(chunks) };
      });
    },

    async putChunk(tokenHash, { mediaId, chunkIndex, bytes }, { maxByteCount, maxMediaCount }) {
      const install = getInstall(tokenHash);
      const { chunksByMediaId } = install;
      const chunks = chunksByMediaId.get(mediaId) ?? [];
      if (chunkIndex < chunks.length) return {};
      if (isReferenced(install, mediaId)) return { errorCode: "mediaInUse" };
      if (chunkIndex > chunks.length) return { errorCode: "missingMedia", mediaIds: [mediaId] };

      const byteCount = countBytes([...chunksByMediaId.values()].flat()) + bytes.length;
      if (byteCount > maxByteCount || (chunkIndex === 0 && chunksByMediaId.size >= maxMediaCount)) {
        return { errorCode: "quotaExceeded" };
      }
      chunksByMediaId.set(mediaId, [...chunks, bytes]);
      return {};
    },

    getChunk: async (tokenHash, { mediaId, chunkIndex }) =>
      getInstall(tokenHash).chunksByMediaId.get(mediaId)?.[chunkIndex] ?? null,

    async deleteMedia(tokenHash, mediaId) {
      const install = getInstall(tokenHash);
      if (isReferenced(install, mediaId)) return { errorCode: "mediaInUse" };
      install.chunksByMediaId.delete(mediaId);
      return {};
    },
  };
}
