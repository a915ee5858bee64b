export const BackupSettingsRow = () => null;
