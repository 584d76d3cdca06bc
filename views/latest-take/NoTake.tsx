import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useCloseScreen} from '../../components/screenContext';
import {ClipThumbnail} from '../../components/take/ClipThumbnail';
import {MessagePanel} from '../../components/take/MessagePanel';
import {colors, spacing} from '../../helpers/theme';
import {messages} from './messages';

/** Before the first take, and while a new take is being saved. */
export function NoTake({isSaving}: {isSaving: boolean}): ReactElement {
  const intl = useIntl();
  const closeScreen = useCloseScreen();
  const [title, detail] = isSaving
    ? [messages.savingTitle, messages.savingDetail]
    : [messages.emptyTitle, messages.emptyDetail];
  return (
    <>
      <MessagePanel
        title={intl.formatMessage(title)}
        detail={intl.formatMessage(detail)}>
        <View aria-hidden style={styles.frames}>
          {[styles.portrait, styles.landscape].map((style, index) => (
            <ClipThumbnail
              key={index}
              clip={null}
              iconSize={isSaving ? undefined : 24}
              style={style}>
              {isSaving && <ActivityIndicator color={colors.text} />}
            </ClipThumbnail>
          ))}
        </View>
      </MessagePanel>
      <Button
        variant="secondary"
        label={intl.formatMessage(messages.backToCamera)}
        onPress={closeScreen}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frames: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  portrait: {width: 72, height: 128},
  landscape: {width: 128, height: 72},
  button: {marginTop: spacing.sm},
});
