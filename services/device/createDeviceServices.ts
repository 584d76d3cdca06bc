import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeRecorder} from 'bothways-recorder';
import {Platform} from 'react-native';
import {version} from '../../package.json';
import type {Services} from '../Services';
import {createDeviceDocumentPicker} from './createDeviceDocumentPicker';
import {createDeviceFileSystem} from './createDeviceFileSystem';
import {createDeviceNetwork} from './createDeviceNetwork';
import {createDevicePermissions} from './createDevicePermissions';
import {deviceAppLifecycle} from './deviceAppLifecycle';
import {DeviceCameraPreview} from './DeviceCameraPreview';
import {deviceHaptics} from './deviceHaptics';
import {devicePhotoLibrary} from './devicePhotoLibrary';
import {deviceShareSheet} from './deviceShareSheet';
import {DeviceVideoPlayer} from './DeviceVideoPlayer';

/** The services that debug and release builds share. */
type DeviceServices = Omit<Services, 'billing' | 'telemetry' | 'navigator'>;

export function createDeviceServices(): DeviceServices {
  const fileSystem = createDeviceFileSystem();
  const keyValueStorage = createAsyncStorage('bothways');
  return {
    appInfo: {version, defaultContainer: Platform.OS === 'ios' ? 'mov' : 'mp4'},
    recorder: NativeRecorder,
    photoLibrary: devicePhotoLibrary,
    fileSystem,
    keyValueStorage,
    permissions: createDevicePermissions(keyValueStorage),
    shareSheet: deviceShareSheet,
    network: createDeviceNetwork(),
    appLifecycle: deviceAppLifecycle,
    documentPicker: createDeviceDocumentPicker(fileSystem),
    haptics: deviceHaptics,
    CameraPreview: DeviceCameraPreview,
    VideoPlayer: DeviceVideoPlayer,
  };
}
