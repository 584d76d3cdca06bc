import type {Size} from 'bothways-recorder';
import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {ClipThumbnail} from '../../components/take/ClipThumbnail';
import {MessagePanel} from '../../components/take/MessagePanel';
import {fitSize} from '../../domain/format/geometry';
import type {Clip} from '../../domain/take/types';
import {useServices} from '../../helpers/servicesContext';
import {colors, radii, spacing} from '../../helpers/theme';
import {messages} from './messages';
import type {Playback} from './usePlayback';

type Props = {clip: Clip; playback: Playback; isFullScreen: boolean};

const BADGE_SIZE = 64;

/** The picture, at its own aspect ratio. A tap pauses or resumes it. */
export function VideoStage({
  clip,
  playback: {status, videoProps, togglePlayback},
  isFullScreen,
}: Props): ReactElement {
  const intl = useIntl();
  const {VideoPlayer} = useServices();
  const [bounds, setBounds] = useState<Size>({width: 0, height: 0});
  const isPortrait = clip.orientation === 'portrait';
  return (
    <View
      onLayout={({nativeEvent}) => setBounds(nativeEvent.layout)}
      style={[
        styles.stage,
        isFullScreen ? styles.fullScreen : styles.inline,
        isPortrait && styles.inset,
      ]}>
      {status === 'unplayable' ? (
        <MessagePanel
          title={intl.formatMessage(messages.unplayableTitle)}
          detail={intl.formatMessage(messages.unplayableDetail)}>
          <Icon name="file-exclamation" size={44} color="textSecondary" />
        </MessagePanel>
      ) : (
        <Pressable
          accessibilityRole="button"
          aria-label={intl.formatMessage(
            status === 'loading' ? messages.loading : messages.picture,
          )}
          accessibilityHint={intl.formatMessage(messages.pictureHint)}
          disabled={status === 'loading'}
          onPress={togglePlayback}
          style={[
            styles.frame,
            isPortrait && styles.rounded,
            fitSize(clip, bounds),
          ]}>
          <VideoPlayer
            key={videoProps.uri}
            {...videoProps}
            style={StyleSheet.absoluteFill}
          />
          {status === 'loading' && (
            <ClipThumbnail clip={clip} style={StyleSheet.absoluteFill}>
              <View style={styles.badge}>
                <ActivityIndicator color={colors.text} />
              </View>
            </ClipThumbnail>
          )}
          {status === 'ended' && (
            <View style={styles.badge}>
              <Icon name="reload" size={BADGE_SIZE * 0.44} />
            </View>
          )}
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {alignItems: 'center', justifyContent: 'center'},
  inline: {flex: 1, marginVertical: spacing.sm},
  inset: {marginHorizontal: spacing.lg},
  fullScreen: {position: 'absolute', inset: 0},
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  rounded: {borderRadius: radii.media},
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
