export interface CloudFile {
  path: string;
  revision: string;
}

export interface CloudUpload {
  path: string;
  bytes: Uint8Array;
  /** Null when the file must not exist yet. */
  expectedRevision: string | null;
}

export type CloudPutResult = { status: 'stored'; revision: string } | { status: 'conflict' };

/** Files in the user's own cloud storage. */
export interface CloudStore {
  list(cursor: string | null): Promise<{ files: CloudFile[]; cursor: string; hasMore: boolean }>;
  get(path: string): Promise<{ bytes: Uint8Array; revision: string } | null>;
  put(uploads: readonly CloudUpload[]): Promise<CloudPutResult[]>;
  delete(path: string, expectedRevision: string): Promise<void>;
}

export interface CloudAuth {
  getAccountId(): Promise<string | null>;
  /** Returns the account id, or null when the user cancels. */
  signIn(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface CloudProvider {
  auth: CloudAuth;
  store: CloudStore;
}
