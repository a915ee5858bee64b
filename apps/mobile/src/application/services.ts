import type {
  Billing,
  Clock,
  CloudProvider,
  CrashReporter,
  DocumentPicker,
  FileSharer,
  FileStore,
  ImageEncoder,
  LocalModel,
  NetworkMonitor,
  PdfExporter,
  SqlDriver,
} from '@weft/domain';

/** The adapters that an entry point passes to `registerApp`. */
export interface Services {
  billing: Billing;
  clock: Clock;
  /** Null when the build has no cloud storage configuration. */
  cloud: CloudProvider | null;
  crashReporter: CrashReporter;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  fileStore: FileStore;
  imageEncoder: ImageEncoder;
  networkMonitor: NetworkMonitor;
  pdfExporter: PdfExporter;
  sqlDriver: SqlDriver;
  /** Returns a random lower-case UUID. */
  createId(): string;
  /** Rejects when the device cannot run the model. */
  loadLocalModel(): Promise<LocalModel>;
}
