import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {colors} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {THUMBNAIL_RADIUS} from './LutThumbnail';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  label: string;
  width: number;
  isSelected?: boolean;
  children: ReactNode;
};

const RING_WIDTH = 2;
const RING_GAP = 2;

/** The space that the selection ring takes on each side of the picture. */
export const TILE_INSET = RING_WIDTH + RING_GAP;

export function LutTile({
  label,
  width,
  isSelected = false,
  children,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...pressableProps}
      style={[styles.tile, {width}]}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {children}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'accent' : 'text'}
        isCompact
        adjustsFontSizeToFit={false}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: 3},
  ring: {
    padding: RING_GAP,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: THUMBNAIL_RADIUS + TILE_INSET,
  },
  selectedRing: {borderColor: colors.accent},
  label: {maxWidth: '96%'},
});
