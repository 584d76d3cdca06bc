import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../helpers/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Makes the text a button. */
  onPress?(): void;
  action?: {label: string; onPress(): void; isBusy?: boolean};
};

/** A notice above the picture that stays until its cause is gone. */
export function Banner({
  title,
  detail,
  icon = 'warning',
  onPress,
  action,
}: Props): ReactElement {
  useAnnouncement(title);
  const content = (
    <>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        <AppText
          variant="captionStrong"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {detail}
          </AppText>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.banner}>
      {onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={detail}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible accessibilityRole="alert" style={styles.content}>
          {content}
        </View>
      )}
      {action && <Button variant="secondary" isSmall {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
