import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../components/useAnnouncement';
import {
  MAX_1D_SIZE,
  MAX_3D_SIZE,
  MAX_CUBE_FILE_BYTES,
} from '../../domain/lut/cubeLut';
import {formatBytes} from '../../helpers/formatters';
import {colors, spacing} from '../../helpers/theme';
import type {ImportFailure} from '../../store/lut/slice';
import {failureMessages, templates} from './messages';

export function FailureNotice({
  failure: {code, lineNumber},
}: {
  failure: ImportFailure;
}): ReactElement {
  const intl = useIntl();
  const cause = intl.formatMessage(failureMessages[code], {
    maxFileSize: formatBytes(MAX_CUBE_FILE_BYTES),
    max1dSize: MAX_1D_SIZE,
    max3dSize: MAX_3D_SIZE,
  });
  useAnnouncement(cause);
  return (
    <View accessible accessibilityRole="alert" style={styles.notice}>
      <View style={styles.icon}>
        <Icon name="warning" size={20} color="accent" />
      </View>
      <View style={styles.texts}>
        {lineNumber !== null && (
          <AppText variant="bodyStrong" color="accent">
            {intl.formatMessage(templates.failedLine, {lineNumber})}
          </AppText>
        )}
        <AppText>{cause}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  icon: {width: 44, alignItems: 'center'},
  texts: {flex: 1, gap: 2},
});
