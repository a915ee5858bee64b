export interface PickedDocument {
  name: string;
  byteLength: number;
  /** The range must lie within `byteLength`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Deletes the picker's copy of the document, never the user's file. */
  deleteCopy(): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
