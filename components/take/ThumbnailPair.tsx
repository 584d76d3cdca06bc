import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getClip} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {colors} from '../../helpers/theme';
import {ClipThumbnail} from './ClipThumbnail';

const ICON_SIZE = 13;

/** The two clips of a take, small and overlapping. Without a take, their empty frames. */
export function ThumbnailPair({take}: {take: Take | null}): ReactElement {
  const frameStyle = [styles.frame, !take && styles.emptyFrame];
  return (
    <View aria-hidden style={styles.pair}>
      <ClipThumbnail
        clip={take && getClip(take, 'portrait')}
        style={[frameStyle, styles.portrait]}
      />
      <ClipThumbnail
        clip={take && getClip(take, 'landscape')}
        iconSize={take ? ICON_SIZE : undefined}
        style={[frameStyle, styles.landscape]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {width: 55, height: 50},
  frame: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.guide,
    borderRadius: 6,
  },
  emptyFrame: {
    borderColor: colors.textSecondary,
    backgroundColor: colors.surface,
  },
  portrait: {top: 0, left: 0, width: 29, height: 50},
  landscape: {right: 0, bottom: 0, width: 43, height: 25},
});
