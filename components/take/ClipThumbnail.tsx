import type {ReactElement, ReactNode} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type {Clip} from '../../domain/take/types';
import {colors, radii} from '../../helpers/theme';
import {Icon} from '../Icon';
import {useClipUris} from './useClipUris';

type Props = {
  clip: Clip | null;
  /** The size of the symbol that stands for a missing image. Omit it where `children` cover the centre. */
  iconSize?: number;
  blurRadius?: number;
  style: StyleProp<ViewStyle>;
  /** Centred above the image. */
  children?: ReactNode;
};

export function ClipThumbnail({
  clip,
  iconSize,
  blurRadius,
  style,
  children,
}: Props): ReactElement {
  const {thumbnailUri} = useClipUris(clip);
  const isUnreadable = clip?.fileState === 'unreadable';
  return (
    <View style={[styles.frame, style]}>
      {/* The symbol is under the image, so it also shows if the file does not load. */}
      {iconSize !== undefined && (
        <Icon
          name={isUnreadable ? 'file-exclamation' : 'video-camera'}
          size={iconSize}
          color="textSecondary"
        />
      )}
      {thumbnailUri !== null && (
        <Image
          aria-hidden
          source={{uri: thumbnailUri}}
          blurRadius={blurRadius}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.media,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
});
