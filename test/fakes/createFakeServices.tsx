import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import {createEmitter} from '../../dev/createEmitter';
import {createRouteStack} from '../../dev/createRouteStack';
import {createScriptedRecorder} from './createScriptedRecorder';

function createFakeAppLifecycle() {
  const foreground = createEmitter();
  let backListeners = [];
  return {
    emitForeground: foreground.emit,
    /** Returns whether a listener consumed the event. */
    emitBack: () => backListeners.some(listener => listener()),
    addForegroundListener: foreground.subscribe,
    addBackListener(listener) {
      backListeners = [listener, ...backListeners];
      return {
        remove: () =>
          (backListeners = backListeners.filter(item => item !== listener)),
      };
    },
  };
}

function createFakeNetwork(isOnline) {
  const connection = createEmitter();
  return {
    emitConnection: connection.emit,
    addConnectionListener(listener) {
      connection.subscribe(listener);
      listener(isOnline);
    },
  };
}

/** The services of one process on `device`. */
export function createFakeServices({hardware, isOnline, ...deviceServices}) {
  const seekTo = jest.fn();
  return {
    ...deviceServices,
    appInfo: {version: '1.0.0', defaultContainer: 'mov'},
    recorder: createScriptedRecorder(hardware, deviceServices.fileSystem),
    shareSheet: {shareFiles: jest.fn(async () => {})},
    network: createFakeNetwork(isOnline),
    appLifecycle: createFakeAppLifecycle(),
    documentPicker: {pickDocument: jest.fn(async () => null)},
    haptics: {playLightImpact: jest.fn()},
    navigator: createRouteStack(),
    seekTo,
    CameraPreview: ({streamIndex}) => (
      <View testID={`camera-preview-${streamIndex}`} />
    ),
    VideoPlayer: function VideoPlayer({ref, ...props}) {
      useImperativeHandle(ref, () => ({seekTo}));
      return <View testID="video-player" {...props} />;
    },
  };
}
