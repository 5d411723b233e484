import { keepOutOfBackup } from "../modules/day-board-system";

export function registerWidgets() {
  keepOutOfBackup().catch((error) => console.warn("Excluding data from backup failed", error));
}
