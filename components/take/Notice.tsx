import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';

/** One sentence per line. */
export function Notice({texts}: {texts: string[]}): ReactElement {
  return (
    <View accessible style={styles.notice}>
      <Icon name="info-circle" size={16} color="accent" />
      <View style={styles.texts}>
        {texts.map(text => (
          <AppText key={text} variant="caption">
            {text}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.media,
    backgroundColor: colors.accentSurface,
  },
  texts: {flex: 1, gap: spacing.xs},
});
