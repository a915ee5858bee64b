export interface PickedDocument {
  name: string;
  byteLength: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
