import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackHandler} from '../../components/screenContext';
import type {ClipOrientation} from '../../domain/format/types';
import type {Clip} from '../../domain/take/types';
import {spacing} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import {shareClips} from '../../store/takes/sharing';
import {FullScreenControls} from './FullScreenControls';
import {PlayerHeader} from './PlayerHeader';
import {TransportBar} from './TransportBar';
import {usePlayback} from './usePlayback';
import {VideoStage} from './VideoStage';

type Props = {
  clip: Clip;
  uri: string;
  hasBothClips: boolean;
  onSelect(orientation: ClipOrientation): void;
};

/** The UI is locked to portrait, so a landscape clip fills the screen by rotating this view. */
export function ClipPlayer({
  clip,
  uri,
  hasBothClips,
  onSelect,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const playback = usePlayback(uri, clip.durationMs);
  const [isFullScreen, setIsFullScreen] = useState(false);
  useBackHandler(isFullScreen, () => setIsFullScreen(false));

  const transportBar = (
    <TransportBar
      playback={playback}
      isFullScreen={isFullScreen}
      onToggleFullScreen={
        clip.orientation === 'landscape'
          ? () => setIsFullScreen(!isFullScreen)
          : undefined
      }
    />
  );
  const uprightStyle = [
    styles.upright,
    {
      paddingTop: insets.top,
      paddingBottom: Math.max(insets.bottom, spacing.sm),
    },
  ];
  const rotatedStyle = [styles.rotated, {width: height, height: width}];
  return (
    <View style={styles.screen}>
      {/* A flattened view that gains a transform would remount its native children. */}
      <View
        collapsable={false}
        style={isFullScreen ? rotatedStyle : uprightStyle}>
        {!isFullScreen && (
          <PlayerHeader
            orientation={clip.orientation}
            hasBothClips={hasBothClips}
            onSelect={onSelect}
            onShare={() => {
              playback.pausePlayback();
              void dispatch(shareClips(clip.takeId, [clip.orientation]));
            }}
          />
        )}
        <VideoStage
          clip={clip}
          playback={playback}
          isFullScreen={isFullScreen}
        />
        {isFullScreen ? (
          <FullScreenControls isAdvancing={!playback.videoProps.isPaused}>
            {transportBar}
          </FullScreenControls>
        ) : (
          playback.status !== 'unplayable' && transportBar
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  upright: {flex: 1, alignSelf: 'stretch'},
  rotated: {justifyContent: 'flex-end', transform: [{rotate: '90deg'}]},
});
