import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {AppText} from '../AppText';
import {useAnnouncement} from '../useAnnouncement';

type Props = {
  title: string;
  detail: string;
  /** Shown above the title. */
  children?: ReactNode;
};

/** A centred title and explanation. The screen reader announces the title. */
export function MessagePanel({title, detail, children}: Props): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.panel}>
      {children}
      <View style={styles.texts}>
        <AppText variant="headline" accessibilityRole="header" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: spacing.lg, paddingHorizontal: spacing.lg},
  texts: {alignSelf: 'stretch', gap: spacing.xs},
});
