import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type Props = {text: string; icon: IconName; iconColor?: ColorName};

/** One short explanation behind an icon. */
export function Note({text, icon, iconColor = 'accent'}: Props): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={iconColor} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  text: {flex: 1},
});
