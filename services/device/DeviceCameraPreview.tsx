import {CameraPreviewView} from 'bothways-recorder';
import type {ReactElement} from 'react';
import type {CameraPreviewProps} from '../Recorder';

export function DeviceCameraPreview(props: CameraPreviewProps): ReactElement {
  return <CameraPreviewView {...props} />;
}
