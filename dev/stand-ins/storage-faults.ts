import type { FileStore, SqlDriver } from '@weft/domain';

import { defineDevSetting } from '../dev-settings';

const getStorageFault = defineDevSetting({
  name: 'storageFault',
  label: 'Storage fault',
  options: ['none', 'full', 'unreadable'],
});

function throwOnFault(fault: ReturnType<typeof getStorageFault>): void {
  if (getStorageFault() === fault) throw new Error(`Injected storageFault: ${fault}`);
}

export function injectSqlFaults(driver: SqlDriver): SqlDriver {
  return {
    async open() {
      throwOnFault('unreadable');
      const connection = await driver.open();
      return {
        ...connection,
        async execute(sql) {
          if (sql === 'commit') throwOnFault('full');
          await connection.execute(sql);
        },
      };
    },
  };
}

export function injectFileFaults(fileStore: FileStore): FileStore {
  return {
    ...fileStore,
    async writeBytes(path, bytes) {
      throwOnFault('full');
      await fileStore.writeBytes(path, bytes);
    },
    async openWriter(path) {
      throwOnFault('full');
      return fileStore.openWriter(path);
    },
  };
}
