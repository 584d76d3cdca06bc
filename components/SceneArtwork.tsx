import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import sceneImage from '../assets/scene.jpg';
import {colors, radii} from '../helpers/theme';

const LANDSCAPE_BORDER_WIDTH = 4;

/** One scene as an overlapping portrait and landscape clip. */
export function SceneArtwork({height}: {height: number}): ReactElement {
  const landscapeWidth = height * 0.86;
  return (
    <View aria-hidden style={[styles.artwork, {height, width: height * 1.24}]}>
      <Image
        source={sceneImage}
        style={[styles.portrait, {height, width: (height * 9) / 16}]}
      />
      <View style={[styles.landscapeBorder, {bottom: height * 0.06}]}>
        <Image
          source={sceneImage}
          style={[
            styles.landscape,
            {width: landscapeWidth, height: (landscapeWidth * 9) / 16},
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {alignSelf: 'center'},
  portrait: {borderRadius: radii.card},
  landscapeBorder: {
    position: 'absolute',
    right: 0,
    padding: LANDSCAPE_BORDER_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  landscape: {borderRadius: radii.card - LANDSCAPE_BORDER_WIDTH},
});
