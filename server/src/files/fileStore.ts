/** Where the bytes of uploads are kept. A key is a file's id, and what it holds never changes. */
export interface FileStore {
  /** Set when they are on this machine, each under its key. */
  folder?: string;
  /** Resolves once the whole file would survive a power cut. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  /** Succeeds when there is no such file. */
  remove(key: string): Promise<void>;
}
