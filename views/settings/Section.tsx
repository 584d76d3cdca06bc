import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {spacing} from '../../helpers/theme';

type Props = {title: string; footnote?: string; children: ReactNode};

export function Section({title, footnote, children}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <AppText
        variant="overline"
        color="textSecondary"
        accessibilityRole="header"
        style={styles.text}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  text: {paddingHorizontal: spacing.lg},
});
