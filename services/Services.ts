import type {Container} from 'bothways-recorder';
import type {ComponentType} from 'react';
import type {AppLifecycle} from './AppLifecycle';
import type {Billing} from './Billing';
import type {DocumentPicker} from './DocumentPicker';
import type {FileSystem} from './FileSystem';
import type {Haptics} from './Haptics';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Navigator} from './Navigator';
import type {Network} from './Network';
import type {Permissions} from './Permissions';
import type {PhotoLibrary} from './PhotoLibrary';
import type {CameraPreviewProps, Recorder} from './Recorder';
import type {ShareSheet} from './ShareSheet';
import type {Telemetry} from './Telemetry';
import type {VideoPlayerProps} from './VideoPlayer';

type AppInfo = {version: string; defaultContainer: Container};

export type Services = {
  appInfo: AppInfo;
  recorder: Recorder;
  photoLibrary: PhotoLibrary;
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  permissions: Permissions;
  shareSheet: ShareSheet;
  billing: Billing;
  /** Null when no endpoint is configured; no event is then collected. */
  telemetry: Telemetry | null;
  network: Network;
  appLifecycle: AppLifecycle;
  documentPicker: DocumentPicker;
  haptics: Haptics;
  navigator: Navigator;
  CameraPreview: ComponentType<CameraPreviewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
};
