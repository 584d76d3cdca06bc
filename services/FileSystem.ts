export type DirectoryEntry = {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
};

/** All paths are absolute and have no URI scheme. */
export interface FileSystem {
  /** Persistent and excluded from cloud backup. Its path can change between launches. */
  readonly takesDirectory: string;
  readonly lutsDirectory: string;
  getFreeBytes(): Promise<number>;
  /** Creates missing parents too. An existing directory is a success. */
  createDirectory(path: string): Promise<void>;
  /** Resolves with no entries if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Removes a file, or a directory with its content. A missing path is a success. */
  remove(path: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** A URI that `Image` and `VideoPlayer` can load. */
  toUri(path: string): string;
}
