export { EntryTimeline } from './entry-timeline';
export { highlightEntry } from './saved-highlight';
export { useDeleteEntry } from './use-delete-entry';
