import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {DirectoryEntry, FileSystem} from '../FileSystem';
import {convertPathToUri} from './fileUris';

const {fs} = BlobUtil;

/** Resolves with `fallback` if `operation` failed because `path` does not exist. The library has no error code for that. */
async function ignoreMissingPath<Result>(
  path: string,
  operation: Promise<Result>,
  fallback: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (await fs.exists(path)) {
      throw error;
    }
    return fallback;
  }
}

async function readEntry(path: string): Promise<DirectoryEntry | null> {
  const stat = await ignoreMissingPath(path, fs.stat(path), null);
  return (
    stat && {
      name: stat.filename,
      isDirectory: stat.type === 'directory',
      sizeBytes: stat.size,
      modifiedAtMs: stat.lastModified,
    }
  );
}

/** On iOS, `fs.lstat` throws a native exception if a file is removed while it runs. */
async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const names = await ignoreMissingPath(path, fs.ls(path), []);
  const entries = await Promise.all(
    names.map(name => readEntry(`${path}/${name}`)),
  );
  return entries.filter(entry => entry !== null);
}

async function ensureDirectory(path: string): Promise<void> {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (!(await fs.isDir(path))) {
      throw error;
    }
  }
}

export function createDeviceFileSystem(): FileSystem {
  // Android's share_download_paths.xml names this directory too.
  const takesDirectory = `${fs.dirs.DocumentDir}/takes`;
  return {
    takesDirectory,
    lutsDirectory: `${fs.dirs.DocumentDir}/luts`,
    async getFreeBytes() {
      // With the library's patch, this is the same figure that the recorder reads during a take.
      const space = await fs.df();
      return Number(space.free ?? space.internal_free);
    },
    async createDirectory(path) {
      await ensureDirectory(path);
      // The Android manifest turns backup off for the whole app.
      if (Platform.OS === 'ios' && path.startsWith(takesDirectory)) {
        await BlobUtil.ios.excludeFromBackupKey(takesDirectory);
      }
    },
    listDirectory,
    remove: path => ignoreMissingPath(path, fs.unlink(path), undefined),
    readText: path => fs.readFile(path, 'utf8'),
    async writeText(path, text) {
      await fs.writeFile(path, text, 'utf8');
    },
    toUri: convertPathToUri,
  };
}
