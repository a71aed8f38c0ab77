export type CapturePermission = 'camera' | 'microphone';
export type PermissionName = CapturePermission | 'localNetwork';

/** A request prompts while the status is `undetermined`. Only Settings can change `denied`. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  /** Never prompts. iOS cannot report the local-network status without a request. */
  checkPermission(name: CapturePermission): Promise<PermissionStatus>;
  /** Prompts if the system allows it, and otherwise resolves to the earlier answer. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system's Settings. */
  openSettings(): Promise<void>;
}
