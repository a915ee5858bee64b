export { areEntriesEqual, mergeEntries } from './entry-merge';
export * from './record-format';
export { mergeDuplicateThreads, mergeThreads, resolveThreadIds } from './thread-merge';
export { supersedeDeletion } from './version-order';
