import {useEffect, type ReactElement, type ReactNode} from 'react';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {colors, motion, radii, spacing} from '../helpers/theme';
import {AppText} from './AppText';
import {CloseButton} from './CloseButton';
import {useCloseScreen} from './screenContext';
import {ScrollArea} from './ScrollArea';

type Props = {
  title?: string;
  subtitle?: ReactNode;
  /** Scrolls when the sheet would not fit. */
  children: ReactNode;
  /** Set when `children` is a virtualized list, which must not be inside a scroll view. */
  hasList?: boolean;
  /** Stays visible below the content. */
  footer?: ReactNode;
};

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const DRAG_THRESHOLD = 8;

/** The root of a sheet screen. Its close button, its scrim and a downward drag close the screen. */
export function Sheet({
  title,
  subtitle,
  children,
  hasList = false,
  footer,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const closeScreen = useCloseScreen();
  const offset = useSharedValue(windowHeight);
  useEffect(() => {
    offset.set(withTiming(0, motion));
  }, [offset]);
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));

  const drag = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({translationY}) => offset.set(Math.max(translationY, 0)))
    .onEnd(({translationY, velocityY}) => {
      const shouldClose =
        translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      offset.set(withTiming(shouldClose ? windowHeight : 0, motion));
      if (shouldClose) {
        scheduleOnRN(closeScreen);
      }
    });

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={closeScreen}
      style={[styles.root, {paddingTop: insets.top + spacing.sm}]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={closeScreen}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.sheet,
          {paddingBottom: Math.max(insets.bottom, spacing.md)},
          sheetStyle,
        ]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.grabber} />
            {title !== undefined && (
              <View style={styles.titles}>
                <AppText variant="title" accessibilityRole="header">
                  {title}
                </AppText>
                {subtitle}
              </View>
            )}
          </View>
        </GestureDetector>
        {hasList ? (
          children
        ) : (
          <ScrollArea
            style={styles.scroll}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollArea>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
        <View style={styles.closeButton}>
          <CloseButton />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, justifyContent: 'flex-end'},
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {paddingTop: spacing.sm, paddingBottom: spacing.lg, gap: spacing.sm},
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  titles: {gap: 2, paddingLeft: spacing.lg, paddingRight: 60},
  closeButton: {position: 'absolute', top: spacing.lg, right: spacing.md},
  scroll: {flexGrow: 0},
  content: {gap: spacing.lg, paddingHorizontal: spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
