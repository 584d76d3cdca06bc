import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {clamp} from '../domain/math';
import {spacing} from '../helpers/theme';
import {AppText} from './AppText';
import {SceneArtwork} from './SceneArtwork';
import {ScrollArea} from './ScrollArea';

type Props = {
  title: ReactNode;
  subtitle: string;
  /** The height, at the normal text size, of everything but the artwork, which takes what is left. */
  contentHeight: number;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
};

const MIN_ARTWORK_HEIGHT = 64;
const MAX_ARTWORK_HEIGHT = 220;
const MIN_SPACIOUS_HEIGHT = 280;

/** A full screen that opens with the artwork and a title, and ends with its main action. */
export function IntroLayout({
  title,
  subtitle,
  contentHeight,
  children,
  footer,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const {height, fontScale} = useWindowDimensions();
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const freeHeight =
    height - insets.top - paddingBottom - contentHeight * fontScale;
  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingBottom}]}>
      <ScrollArea
        contentContainerStyle={[
          styles.content,
          freeHeight > MIN_SPACIOUS_HEIGHT && styles.spacious,
        ]}>
        <SceneArtwork
          height={clamp(freeHeight, MIN_ARTWORK_HEIGHT, MAX_ARTWORK_HEIGHT)}
        />
        <View style={styles.titles}>
          <AppText variant="largeTitle" isCentered accessibilityRole="header">
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {subtitle}
          </AppText>
        </View>
        {children}
      </ScrollArea>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {gap: spacing.lg, padding: spacing.lg, paddingBottom: 0},
  spacious: {gap: spacing.xl, paddingTop: spacing.xxl},
  titles: {gap: spacing.sm},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
