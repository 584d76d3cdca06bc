import type {Rect} from 'bothways-recorder';
import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import sceneImage from '../assets/scene.jpg';
import {colors, radii} from '../helpers/theme';

// In pixels of the scene image.
const SCENE_SIZE = {width: 900, height: 1200};
const PORTRAIT_CROP: Rect = {x: 225, y: 150, width: 504, height: 896};
const LANDSCAPE_CROP: Rect = {x: 20, y: 340, width: 864, height: 486};

const LANDSCAPE_BORDER_WIDTH = 4;

type CropProps = {crop: Rect; height: number; borderRadius: number};

function SceneCrop({crop, height, borderRadius}: CropProps): ReactElement {
  const scale = height / crop.height;
  return (
    <View
      style={[styles.crop, {width: crop.width * scale, height, borderRadius}]}>
      <Image
        source={sceneImage}
        style={{
          left: -crop.x * scale,
          top: -crop.y * scale,
          width: SCENE_SIZE.width * scale,
          height: SCENE_SIZE.height * scale,
        }}
      />
    </View>
  );
}

/** One scene as an overlapping portrait and landscape clip. */
export function SceneArtwork({height}: {height: number}): ReactElement {
  const borderRadius = Math.min(radii.card, height / 8);
  return (
    <View
      aria-hidden
      style={[
        styles.artwork,
        {height, width: height * 1.25 + 2 * LANDSCAPE_BORDER_WIDTH},
      ]}>
      <SceneCrop
        crop={PORTRAIT_CROP}
        height={height}
        borderRadius={borderRadius}
      />
      <View
        style={[styles.landscapeBorder, {bottom: height * 0.06, borderRadius}]}>
        <SceneCrop
          crop={LANDSCAPE_CROP}
          height={height * 0.47}
          borderRadius={borderRadius - LANDSCAPE_BORDER_WIDTH}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {alignSelf: 'center'},
  crop: {overflow: 'hidden'},
  landscapeBorder: {
    position: 'absolute',
    right: 0,
    padding: LANDSCAPE_BORDER_WIDTH,
    backgroundColor: colors.background,
  },
});
