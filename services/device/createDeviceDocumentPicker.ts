import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {CodedError, getErrorCode} from '../../domain/errors';
import type {DocumentPicker} from '../DocumentPicker';
import type {FileSystem} from '../FileSystem';
import {convertUriToPath} from './fileUris';

const COPY_FILE_NAME = 'document';

/** Reads a temporary copy, because an Android `content://` URI has no path that the app may open. */
async function readDocument(
  uri: string,
  maxSizeBytes: number,
  fileSystem: FileSystem,
): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new CodedError(
      'document/copyFailed',
      `uri ${uri}: ${copy.copyError}`,
    );
  }
  const path = convertUriToPath(copy.localUri);
  // The library creates one directory for each call.
  const directory = path.slice(0, path.lastIndexOf('/'));
  try {
    const [entry] = await fileSystem.listDirectory(directory);
    if (entry && entry.sizeBytes > maxSizeBytes) {
      throw new CodedError(
        'document/tooLarge',
        `sizeBytes is ${entry.sizeBytes}, expected at most ${maxSizeBytes}`,
      );
    }
    return await fileSystem.readText(path);
  } finally {
    await fileSystem.remove(directory);
  }
}

export function createDeviceDocumentPicker(
  fileSystem: FileSystem,
): DocumentPicker {
  return {
    async pickDocument() {
      try {
        // In `import` mode iOS returns a copy, which needs no security scope. There is
        // no `type` filter, because neither system registers a type for .cube files.
        const [{uri, name, size}] = await pick({mode: 'import'});
        let text: Promise<string> | undefined;
        return {
          name: name ?? '',
          sizeBytes: size,
          // On iOS `keepLocalCopy` moves the file, so it can succeed only once.
          readText: maxSizeBytes =>
            (text ??= readDocument(uri, maxSizeBytes, fileSystem)),
        };
      } catch (error) {
        if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) {
          return null;
        }
        throw error;
      }
    },
  };
}
