import { ApiError, throwIfRefused } from "../errors.js";
import {
  deleteBackupSchema,
  getBackupSchema,
  getSnapshotSchema,
  MAX_BACKUP_BODY_BYTES,
  putBackupSchema,
} from "./backupSchemas.js";

export async function registerBackupRoutes(app, { store }) {
  app.get("/backup", { schema: getBackupSchema }, async ({ tokenHash }) => {
    const metadata = await store.getBackup(tokenHash);
    if (!metadata) throw new ApiError("noCopy");
    return metadata;
  });

  app.get("/backup/snapshot", { schema: getSnapshotSchema }, async ({ tokenHash }) => {
    const backup = await store.getSnapshot(tokenHash);
    if (!backup) throw new ApiError("noCopy");
    return backup;
  });

  app.put(
    "/backup",
    { schema: putBackupSchema, bodyLimit: MAX_BACKUP_BODY_BYTES },
    async ({ body, tokenHash }) => {
      const result = await store.putBackup(tokenHash, body);
      throwIfRefused(result);
      return result.current;
    },
  );

  app.delete("/backup", { schema: deleteBackupSchema }, async ({ query, tokenHash }, reply) => {
    throwIfRefused(await store.deleteBackup(tokenHash, query.revision));
    reply.code(204);
  });
}
