import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {createDeviceDocumentPicker} from './createDeviceDocumentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const uri = 'content://com.android.providers.downloads.documents/document/9';
const fileSystem = {
  listDirectory: jest.fn(),
  readText: jest.fn(),
  remove: jest.fn(),
};
const {pickDocument} = createDeviceDocumentPicker(fileSystem);

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(pick).mockResolvedValue([{uri, name: 'Teal.cube', size: 900}]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'success', sourceUri: uri, localUri: 'file:///c%20d/1/document'},
    ]);
  fileSystem.listDirectory.mockResolvedValue([{sizeBytes: 900}]);
  fileSystem.readText.mockImplementation(async path => `text of ${path}`);
});

test('offers every file type, as a copy', async () => {
  await pickDocument();
  expect(pick).toHaveBeenCalledWith({mode: 'import'});
});

test('reports the name and the size', async () => {
  expect(await pickDocument()).toMatchObject({
    name: 'Teal.cube',
    sizeBytes: 900,
  });
});

test('copies nothing before the text is needed', async () => {
  await pickDocument();
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('resolves with null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await pickDocument()).toBeNull();
});

test('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});
  await expect(pickDocument()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

test('reads a content URI through a local copy', async () => {
  const document = await pickDocument();
  expect(await document.readText(900)).toBe('text of /c d/1/document');
});

test('can read again after iOS has moved the file', async () => {
  const document = await pickDocument();
  await document.readText(900);
  jest.mocked(keepLocalCopy).mockRejectedValue(new Error('no such file'));
  expect(await document.readText(900)).toBe('text of /c d/1/document');
});

test('removes the copy even if reading fails', async () => {
  fileSystem.readText.mockRejectedValue(new Error('EUNSPECIFIED'));
  const document = await pickDocument();
  await expect(document.readText(900)).rejects.toThrow('EUNSPECIFIED');
  expect(fileSystem.remove).toHaveBeenCalledWith('/c d/1');
});

test('rejects when the library resolves with a failed copy', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'error', sourceUri: uri, copyError: 'EIO'}]);
  const document = await pickDocument();
  await expect(document.readText(900)).rejects.toMatchObject({
    code: 'document/copyFailed',
  });
});

test('refuses a copy over the limit without reading it', async () => {
  const document = await pickDocument();
  await expect(document.readText(899)).rejects.toMatchObject({
    code: 'document/tooLarge',
  });
  expect(fileSystem.readText).not.toHaveBeenCalled();
});
