import { createPortableServices } from '@/root/portable-services';
import type { AppServices } from '@/root/register-app';

import { adjustableClock } from '../stand-ins/adjustable-clock';
import { createAdjustableNetworkMonitor } from '../stand-ins/adjustable-network-monitor';
import { consoleCrashReporter } from '../stand-ins/console-crash-reporter';
import { fakeBilling } from '../stand-ins/fake-billing';
import { createFakeCloudProvider } from '../stand-ins/fake-cloud-provider';
import { injectFileFaults, injectSqlFaults } from '../stand-ins/storage-faults';
import { browserDocumentPicker } from './browser-document-picker';
import { browserFileSharer } from './browser-file-sharer';
import { browserPdfExporter } from './browser-pdf-exporter';
import { HtmlDateTimeInput } from './html-date-time-input';
import { opfsFileStore } from './opfs-file-store';

export function createBrowserServices(): AppServices {
  const portableServices = createPortableServices();
  return {
    ...portableServices,
    billing: fakeBilling,
    clock: adjustableClock,
    cloud: createFakeCloudProvider(),
    crashReporter: consoleCrashReporter,
    documentPicker: browserDocumentPicker,
    fileSharer: browserFileSharer,
    fileStore: injectFileFaults(opfsFileStore),
    firstWeekday:
      new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).getWeekInfo().firstDay % 7,
    networkMonitor: createAdjustableNetworkMonitor(portableServices.networkMonitor),
    pdfExporter: browserPdfExporter,
    sqlDriver: injectSqlFaults(portableServices.sqlDriver),
    DateTimeInput: HtmlDateTimeInput,
  };
}
