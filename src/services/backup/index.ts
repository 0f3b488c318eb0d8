// The one lazy entry to the backup code, which start-up does not load.
export { exportBackup } from "./exportBackup";
export { checkBackup, restoreBackup } from "./restoreBackup";
export { describeContents } from "./summary";
