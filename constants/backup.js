export const BACKUP_FORMAT = { format: "day-board", version: 1 };
export const MAX_BACKUP_MB = 128;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;

/** How many records are checked or written between two reports of progress. */
export const BATCH_SIZE = 5000;
