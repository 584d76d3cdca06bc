import {useMemo, type ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';
import {createThumbnailUri} from '../../domain/lut/thumbnail';

type Props = {palette: string; size: number};

export const THUMBNAIL_RADIUS = 10;

export function LutThumbnail({palette, size}: Props): ReactElement {
  const source = useMemo(() => ({uri: createThumbnailUri(palette)}), [palette]);
  return (
    <Image
      aria-hidden
      source={source}
      fadeDuration={0}
      style={[styles.image, {width: size, height: size}]}
    />
  );
}

const styles = StyleSheet.create({image: {borderRadius: THUMBNAIL_RADIUS}});
