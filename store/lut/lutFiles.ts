import type {FileSystem} from '../../services/FileSystem';

export function getLutPath(fileSystem: FileSystem, lutId: string): string {
  return `${fileSystem.lutsDirectory}/${lutId}.json`;
}

/** Rejects if the directory cannot be listed, so that a read error is not mistaken for a deleted file. */
export async function hasLutFile(
  fileSystem: FileSystem,
  lutId: string,
): Promise<boolean> {
  const entries = await fileSystem.listDirectory(fileSystem.lutsDirectory);
  return entries.some(({name}) => name === `${lutId}.json`);
}
