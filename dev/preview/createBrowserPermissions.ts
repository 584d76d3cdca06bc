import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/Permissions';
import type {PreviewOptions} from './options';

export type BrowserPermissions = Permissions & {
  /** What the user answers to the next system prompt. */
  promptAnswer: PermissionStatus;
  setStatus(name: PermissionName, status: PermissionStatus): void;
};

const NAMES: PermissionName[] = ['camera', 'microphone', 'photos'];

/** `openSettings` stands for a user who allows everything there and returns, which calls `onReturn`. */
export function createBrowserPermissions(
  options: PreviewOptions,
  onReturn: () => void,
): BrowserPermissions {
  function setStatus(name: PermissionName, status: PermissionStatus): void {
    localStorage.setItem(`permission:${name}`, status);
  }

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    const status = localStorage.getItem(`permission:${name}`);
    return (status ?? 'notRequested') as PermissionStatus;
  }

  for (const name of NAMES) {
    const option =
      (name === 'photos' && options.photoPermission) || options.permissions;
    if (option) {
      setStatus(name, option === 'prompt' ? 'notRequested' : option);
    }
  }

  const permissions: BrowserPermissions = {
    promptAnswer: 'granted',
    setStatus,
    getStatus,
    async requestAccess(name) {
      if ((await getStatus(name)) === 'notRequested') {
        setStatus(name, permissions.promptAnswer);
      }
      return getStatus(name);
    },
    async openSettings() {
      NAMES.forEach(name => setStatus(name, 'granted'));
      onReturn();
    },
  };
  return permissions;
}
