import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {createDeviceFileSystem} from './createDeviceFileSystem';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {DocumentDir: '/documents'},
    df: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    ls: jest.fn(),
    mkdir: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
  },
  ios: {excludeFromBackupKey: jest.fn()},
}));

const {fs, ios} = jest.mocked(BlobUtil);
const fileSystem = createDeviceFileSystem();

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('getFreeBytes', () => {
  test('reads the number that iOS reports', async () => {
    fs.df.mockResolvedValue({free: 5e9, total: 128e9});
    expect(await fileSystem.getFreeBytes()).toBe(5e9);
  });

  test('reads a full iOS volume as 0', async () => {
    fs.df.mockResolvedValue({free: 0, total: 128e9});
    expect(await fileSystem.getFreeBytes()).toBe(0);
  });

  test('reads the string that Android reports for internal storage', async () => {
    fs.df.mockResolvedValue({
      internal_free: '5000000000',
      internal_total: '128000000000',
      external_free: '60000000000',
      external_total: '64000000000',
    });
    expect(await fileSystem.getFreeBytes()).toBe(5e9);
  });
});

describe('createDirectory', () => {
  test('accepts an existing directory', async () => {
    fs.mkdir.mockRejectedValue({code: 'EEXIST'});
    fs.isDir.mockResolvedValue(true);
    await expect(
      fileSystem.createDirectory('/documents/luts'),
    ).resolves.toBeUndefined();
  });

  test('rejects if a file has the path', async () => {
    fs.mkdir.mockRejectedValue({code: 'EEXIST'});
    fs.isDir.mockResolvedValue(false);
    await expect(fileSystem.createDirectory('/documents/luts')).rejects.toEqual(
      {code: 'EEXIST'},
    );
  });

  test('excludes the takes directory from backup on iOS', async () => {
    await fileSystem.createDirectory(`${fileSystem.takesDirectory}/take-1`);
    expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/takes');
  });

  test('leaves imported LUTs in the backup', async () => {
    await fileSystem.createDirectory(fileSystem.lutsDirectory);
    expect(ios.excludeFromBackupKey).not.toHaveBeenCalled();
  });

  test('makes no iOS call on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await fileSystem.createDirectory(`${fileSystem.takesDirectory}/take-1`);
    expect(ios.excludeFromBackupKey).not.toHaveBeenCalled();
  });
});

describe('listDirectory', () => {
  const stat = {filename: 'a.mov', type: 'file', size: 42, lastModified: 7000};

  test('describes each entry', async () => {
    fs.ls.mockResolvedValue(['a.mov']);
    fs.stat.mockResolvedValue(stat);
    expect(await fileSystem.listDirectory('/take')).toEqual([
      {name: 'a.mov', isDirectory: false, sizeBytes: 42, modifiedAtMs: 7000},
    ]);
  });

  test('skips a file that is removed during the listing', async () => {
    fs.ls.mockResolvedValue(['a.tmp', 'a.mov']);
    fs.stat.mockRejectedValueOnce(new Error('failed to stat path'));
    fs.stat.mockResolvedValueOnce(stat);
    fs.exists.mockResolvedValue(false);
    expect(await fileSystem.listDirectory('/take')).toMatchObject([
      {name: 'a.mov'},
    ]);
  });

  test('finds no entries in a missing directory', async () => {
    fs.ls.mockRejectedValue({code: 'ENOENT'});
    fs.exists.mockResolvedValue(false);
    expect(await fileSystem.listDirectory('/take')).toEqual([]);
  });

  test('does not report an unreadable directory as empty', async () => {
    fs.ls.mockRejectedValue({code: 'EUNSPECIFIED'});
    fs.exists.mockResolvedValue(true);
    await expect(fileSystem.listDirectory('/take')).rejects.toEqual({
      code: 'EUNSPECIFIED',
    });
  });
});

describe('remove', () => {
  beforeEach(() => {
    fs.unlink.mockRejectedValue(new Error("Failed to delete '/take'"));
  });

  test('accepts a missing path, which Android rejects', async () => {
    fs.exists.mockResolvedValue(false);
    await expect(fileSystem.remove('/take')).resolves.toBeUndefined();
  });

  test('rejects if the path remains', async () => {
    fs.exists.mockResolvedValue(true);
    await expect(fileSystem.remove('/take')).rejects.toThrow('Failed');
  });
});
