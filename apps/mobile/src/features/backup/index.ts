export { BackupSettingsRow } from './backup-settings-row';
