import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import sceneImage from '../assets/scene.jpg';
import {colors, radii} from '../helpers/theme';

const LANDSCAPE_BORDER_WIDTH = 4;

/** One scene as an overlapping portrait and landscape clip. */
export function SceneArtwork({height}: {height: number}): ReactElement {
  const landscapeWidth = height * 0.86;
  const borderRadius = Math.min(radii.card, height / 8);
  return (
    <View aria-hidden style={[styles.artwork, {height, width: height * 1.24}]}>
      <Image
        source={sceneImage}
        style={{height, width: (height * 9) / 16, borderRadius}}
      />
      <View
        style={[styles.landscapeBorder, {bottom: height * 0.06, borderRadius}]}>
        <Image
          source={sceneImage}
          style={{
            width: landscapeWidth,
            height: (landscapeWidth * 9) / 16,
            borderRadius: borderRadius - LANDSCAPE_BORDER_WIDTH,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {alignSelf: 'center'},
  landscapeBorder: {
    position: 'absolute',
    right: 0,
    padding: LANDSCAPE_BORDER_WIDTH,
    backgroundColor: colors.background,
  },
});
