/** Holds WebP files by name. A name is written once and its bytes never change. */
export interface PhotoStore {
  /** Resolves once the file would survive a power cut. */
  put(name: string, webp: Buffer): Promise<void>;
  get(name: string): Promise<Buffer | undefined>;
  /** Removing what is not there succeeds. */
  remove(name: string): Promise<void>;
  probe(): Promise<void>;
}
