export const SyncSettingsRows = () => null;
export const ConflictNotice = (_props: { entryId: string }) => null;
