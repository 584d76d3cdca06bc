import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii} from '../helpers/theme';

type Props = {children: ReactNode; style?: StyleProp<ViewStyle>};

/** A group of rows with a separator between each two. */
export function Card({children, style}: Props): ReactElement {
  return (
    <View style={[styles.card, style]}>
      {/* The offset clips the separator above the first row, whichever children render. */}
      <View style={styles.rows}>
        {Children.map(
          children,
          child => child && <View style={styles.row}>{child}</View>,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  rows: {marginTop: -1},
  row: {borderTopWidth: 1, borderTopColor: colors.separator},
});
