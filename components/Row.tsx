import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../helpers/theme';
import {AppText, MAX_FONT_SCALE} from './AppText';
import {Icon, type IconName} from './Icon';
import {ProBadge} from './ProBadge';

export type RowProps = {
  title: string;
  detail?: string;
  /** An icon also makes the title bold. */
  icon?: IconName;
  isLocked?: boolean;
  isDimmed?: boolean;
  /** The trailing control or value. It moves to a line of its own when the row is too narrow. */
  children?: ReactNode;
};

/** Fits one long word, such as "Microphone", at the normal text size. */
const MIN_TEXT_WIDTH = 90;

export function Row({
  title,
  detail,
  icon,
  isLocked,
  isDimmed,
  children,
}: RowProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const flexBasis = MIN_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      {icon && (
        <Icon
          name={icon}
          color={isDimmed ? 'textSecondary' : 'accent'}
          size={24}
        />
      )}
      <View style={styles.content}>
        <View style={[styles.texts, {flexBasis}]}>
          <View style={styles.titleLine}>
            <AppText
              variant={icon ? 'bodyStrong' : 'body'}
              color={isDimmed ? 'textSecondary' : 'text'}
              style={styles.title}>
              {title}
            </AppText>
            {isLocked && <ProBadge />}
          </View>
          {detail !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: {flexGrow: 1, gap: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  title: {flexShrink: 1},
});
