import {CodedError} from '../../domain/errors';
import type {FileSystem} from '../../services/FileSystem';

export type BrowserFileSystem = FileSystem & {
  setFreeBytes(freeBytes: number): void;
  getFile(path: string): Blob | undefined;
  writeFile(path: string, blob: Blob): Promise<void>;
  appendFile(path: string, blob: Blob): Promise<void>;
};

/** A file is stored as one record per write, so that an append copies nothing. A directory has no `blob`. */
type Chunk = {path: string; offset: number; blob?: Blob; modifiedAtMs: number};
type Entry = {blob?: Blob; modifiedAtMs: number; uri?: string};

const STORE_NAME = 'chunks';

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function getParent(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Keeps all entries in memory, because `toUri` is synchronous, and mirrors them to IndexedDB. */
export async function createBrowserFileSystem(): Promise<BrowserFileSystem> {
  const openRequest = indexedDB.open('files');
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, {
      keyPath: ['path', 'offset'],
    });
  const database = await waitForResult(openRequest);
  const entries = new Map<string, Entry>();
  let capacityBytes = 0;

  function openStore(): IDBObjectStore {
    return database
      .transaction(STORE_NAME, 'readwrite')
      .objectStore(STORE_NAME);
  }

  function addChunk({path, blob, modifiedAtMs}: Chunk): void {
    const previous = entries.get(path)?.blob;
    entries.set(path, {
      blob: previous && blob ? new Blob([previous, blob]) : blob,
      modifiedAtMs,
    });
  }

  async function storeChunk(path: string, blob?: Blob): Promise<void> {
    const offset = entries.get(path)?.blob?.size ?? 0;
    const chunk = {path, offset, blob, modifiedAtMs: Date.now()};
    addChunk(chunk);
    await waitForResult(openStore().put(chunk));
  }

  async function removeEntry(path: string): Promise<void> {
    URL.revokeObjectURL(entries.get(path)?.uri ?? '');
    entries.delete(path);
    const chunkKeys = IDBKeyRange.bound([path, 0], [path, Infinity]);
    await waitForResult(openStore().delete(chunkKeys));
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await Promise.all([removeEntry(path), storeChunk(path, blob)]);
  }

  function countUsedBytes(): number {
    return [...entries.values()].reduce(
      (sum, {blob}) => sum + (blob?.size ?? 0),
      0,
    );
  }

  (await waitForResult<Chunk[]>(openStore().getAll())).forEach(addChunk);

  return {
    takesDirectory: '/documents/takes',
    lutsDirectory: '/documents/luts',
    writeFile,
    appendFile: storeChunk,
    getFile: path => entries.get(path)?.blob,
    getFreeBytes: async () => Math.max(capacityBytes - countUsedBytes(), 0),
    setFreeBytes(freeBytes) {
      capacityBytes = freeBytes + countUsedBytes();
    },
    async createDirectory(path) {
      for (
        let next = path;
        next && !entries.has(next);
        next = getParent(next)
      ) {
        await storeChunk(next);
      }
    },
    listDirectory: async path =>
      [...entries]
        .filter(([entryPath]) => getParent(entryPath) === path)
        .map(([entryPath, {blob, modifiedAtMs}]) => ({
          name: entryPath.slice(path.length + 1),
          isDirectory: !blob,
          sizeBytes: blob?.size ?? 0,
          modifiedAtMs,
        })),
    async remove(path) {
      const paths = [...entries.keys()].filter(entryPath =>
        `${entryPath}/`.startsWith(`${path}/`),
      );
      await Promise.all(paths.map(removeEntry));
    },
    async readText(path) {
      const blob = entries.get(path)?.blob;
      if (!blob) {
        throw new CodedError('ENOENT', `path ${path} is not a file`);
      }
      return blob.text();
    },
    writeText: (path, text) => writeFile(path, new Blob([text])),
    toUri(path) {
      const entry = entries.get(path);
      // A missing file gets a URI that fails to decode.
      return entry?.blob
        ? (entry.uri ??= URL.createObjectURL(entry.blob))
        : 'data:,';
    },
  };
}
