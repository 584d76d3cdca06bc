import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {colors} from '../helpers/theme';

type Props = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle'
>;

/** Absorbs the rounding of layout to pixels, and the divider's own height. */
const OVERFLOW_TOLERANCE = 2;

/** Content above pinned actions. While it overflows, a divider and the scroll indicator show that it scrolls. */
export function ScrollArea({style, ...props}: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewHeight + OVERFLOW_TOLERANCE;
  useEffect(() => {
    if (isOverflowing) {
      scrollView.current?.flashScrollIndicators();
    }
  }, [isOverflowing]);
  return (
    <ScrollView
      {...props}
      ref={scrollView}
      testID="scroll-area"
      alwaysBounceVertical={false}
      persistentScrollbar
      onLayout={({nativeEvent}) => setViewHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={[style, isOverflowing && styles.divider]}
    />
  );
}

const styles = StyleSheet.create({
  divider: {borderBottomWidth: 1, borderBottomColor: colors.track},
});
