/** Resolves immediately: iOS and Android run a single instance of the app. */
export async function acquireStorageLock() {}
