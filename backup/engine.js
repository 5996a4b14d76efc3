export { findStoredCopy, submitRecoveryCode } from "./cloud/findCopy";
export { restoreCopy } from "./cloud/restoreCopy";
export { enableBackup, readRecoveryCode } from "./cloud/secrets";
export { syncCopy } from "./cloud/syncCopy";
export { exportDaysCsv, exportJourney } from "./file/exportFiles";
export { importJourney, pickImportFile } from "./file/importJourney";
