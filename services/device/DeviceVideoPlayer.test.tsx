import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {DeviceVideoPlayer} from './DeviceVideoPlayer';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return function Video({ref, ...props}) {
    useImperativeHandle(ref, () => ({seek: mockSeek}));
    return <View testID="video" {...props} />;
  };
});

function renderPlayer(props = {}) {
  render(<DeviceVideoPlayer uri="file:///a.mov" isPaused {...props} />);
  return screen.getByTestId('video').props;
}

test('leaves the audio session to the recorder', () => {
  expect(renderPlayer().disableAudioSessionManagement).toBe(true);
});

test('reports the duration in milliseconds', () => {
  const onLoad = jest.fn();
  renderPlayer({onLoad}).onLoad({duration: 12.5, currentTime: 0});
  expect(onLoad).toHaveBeenCalledWith(12_500);
});

test('reports the position in milliseconds', () => {
  const onProgress = jest.fn();
  renderPlayer({onProgress}).onProgress({currentTime: 1.25});
  expect(onProgress).toHaveBeenCalledWith(1250);
});

test('asks for the position ten times a second', () => {
  expect(renderPlayer().progressUpdateInterval).toBe(100);
});

test('seeks in seconds', () => {
  const ref = createRef();
  renderPlayer({ref});
  ref.current.seekTo(2500);
  expect(mockSeek).toHaveBeenCalledWith(2.5);
});
