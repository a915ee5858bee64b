export { useJournalFont } from './appearance-choices';
export { AppearanceProvider } from './appearance-provider';
export { AppearanceSettings } from './appearance-settings';
