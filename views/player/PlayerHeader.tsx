import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {messages as commonMessages} from '../../components/messages';
import {useCloseScreen} from '../../components/screenContext';
import {ClipSwitch} from '../../components/take/ClipSwitch';
import {shareMessages} from '../../components/take/messages';
import type {ClipOrientation} from '../../domain/format/types';
import {orientationMessages} from '../../helpers/formatMessages';
import {spacing} from '../../helpers/theme';

type Props = {
  orientation: ClipOrientation;
  hasBothClips: boolean;
  onSelect(orientation: ClipOrientation): void;
  onShare(): void;
};

export function PlayerHeader({
  orientation,
  hasBothClips,
  onSelect,
  onShare,
}: Props): ReactElement {
  const intl = useIntl();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={intl.formatMessage(commonMessages.close)}
        onPress={closeScreen}
      />
      {hasBothClips ? (
        <ClipSwitch
          value={orientation}
          onSelect={onSelect}
          background="surfaceRaised"
          style={styles.switch}
        />
      ) : (
        <AppText variant="headline" accessibilityRole="header" isCompact>
          {intl.formatMessage(orientationMessages[orientation])}
        </AppText>
      )}
      <IconButton
        icon="upload"
        label={intl.formatMessage(shareMessages[orientation])}
        onPress={onShare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
  switch: {width: 210, flexShrink: 1},
});
