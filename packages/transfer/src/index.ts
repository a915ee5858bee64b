export type { BackupSummary, DismissedSuggestion } from './backup/backup-format';
export type { Backup } from './backup/backup-reader';
export { createBackupWriter } from './backup/backup-writer';
export { openTransferFile } from './file-detection';
export { FileRefusedError } from './file-refusal';
export { buildEntryContent, type ImportChoices, summarizeLabels } from './import-choices';
export type { ImportedEntry, ImportedPhoto, JournalExport, SkippedItem } from './journal-export';
export { createProgressReporter, type ProgressReporter, scaleProgress } from './progress-reporter';
