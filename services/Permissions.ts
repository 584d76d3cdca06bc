export type PermissionName = 'camera' | 'microphone' | 'photos';

/** `restricted` is set by a policy, such as parental controls. */
export type PermissionStatus =
  'notRequested' | 'granted' | 'denied' | 'restricted';

export interface Permissions {
  /** Never prompts. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** After any refusal, this and later `getStatus` calls resolve with `denied`, across launches. */
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
