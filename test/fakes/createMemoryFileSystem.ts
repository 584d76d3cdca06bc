import {CodedError} from '../../domain/errors';

export function createMemoryFileSystem() {
  const files = new Map<
    string,
    {text: string; sizeBytes: number; modifiedAtMs: number}
  >();
  const directories = new Map<string, number>();
  const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));
  const isWithin = (path: string, root: string) =>
    path === root || path.startsWith(`${root}/`);

  const fileSystem = {
    takesDirectory: '/documents/takes',
    lutsDirectory: '/documents/luts',
    files,
    directories,
    /** The space that the app's files share with the photo library. */
    capacityBytes: 64_000_000_000,
    countFreeBytes: () =>
      [...files.values()].reduce(
        (free, file) => free - file.sizeBytes,
        fileSystem.capacityBytes,
      ),
    writeFile(path: string, text: string, sizeBytes = text.length) {
      if (!directories.has(getParent(path))) {
        throw new CodedError(
          'ENOENT',
          `directory of path ${path} does not exist`,
        );
      }
      files.set(path, {text, sizeBytes, modifiedAtMs: Date.now()});
    },
    getFreeBytes: async () => fileSystem.countFreeBytes(),
    async createDirectory(path: string) {
      for (
        let current = path;
        current && !directories.has(current);
        current = getParent(current)
      ) {
        directories.set(current, Date.now());
      }
    },
    async listDirectory(path: string) {
      const entries = [
        ...[...directories].map(([entryPath, modifiedAtMs]) => ({
          entryPath,
          isDirectory: true,
          sizeBytes: 0,
          modifiedAtMs,
        })),
        ...[...files].map(([entryPath, {sizeBytes, modifiedAtMs}]) => ({
          entryPath,
          isDirectory: false,
          sizeBytes,
          modifiedAtMs,
        })),
      ];
      return entries
        .filter(({entryPath}) => getParent(entryPath) === path)
        .map(({entryPath, ...entry}) => ({
          ...entry,
          name: entryPath.slice(path.length + 1),
        }));
    },
    async remove(path: string) {
      for (const entries of [files, directories]) {
        [...entries.keys()]
          .filter(key => isWithin(key, path))
          .forEach(key => entries.delete(key));
      }
    },
    async readText(path: string) {
      const file = files.get(path);
      if (!file) {
        throw new CodedError('ENOENT', `path ${path} does not exist`);
      }
      return file.text;
    },
    writeText: async (path: string, text: string) =>
      fileSystem.writeFile(path, text),
    toUri: (path: string) => `file://${path}`,
  };
  return fileSystem;
}
