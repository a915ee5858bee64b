export { ConflictNotice } from './conflict-notice';
export { SyncSettingsRows } from './sync-settings-rows';
