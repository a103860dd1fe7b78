/** What a platform supplies to the vault. Whatever it keeps, apart from the server's address, is encrypted. */
export interface Device {
  /** Undefined when the entry is missing or damaged. Rejects while the key cannot be read. */
  get(key: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  set(key: string, bytes: Uint8Array): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  getToken(): Promise<string | null>;
  setToken(token: string | null): Promise<void>;
  getServer(): Promise<string | null>;
  setServer(server: string): Promise<void>;
  /** Destroys the key, the token and every entry. */
  wipe(): Promise<void>;
}
