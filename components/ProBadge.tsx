import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../helpers/theme';
import {AppText} from './AppText';
import {messages} from './messages';

/** Hidden from screen readers: the control beside it carries the hint `messages.needsPro`. */
export function ProBadge(): ReactElement {
  const intl = useIntl();
  return (
    <View aria-hidden style={styles.badge}>
      <AppText variant="overline" color="accent" isCompact style={styles.text}>
        {intl.formatMessage(messages.pro)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: 5,
    backgroundColor: colors.accentSurface,
  },
  text: {fontSize: 9, fontWeight: '700', letterSpacing: 0.5},
});
