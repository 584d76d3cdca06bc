import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {messages as commonMessages} from '../../../components/messages';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {colors, radii, spacing} from '../../../helpers/theme';
import {selectSessionStatus} from '../../../store/camera/selectors';
import {restartSession} from '../../../store/camera/session';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';

function SessionError({
  cause,
}: {
  cause: 'cameraUnavailable' | 'cameraFailed';
}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const title = intl.formatMessage(messages[cause]);
  useAnnouncement(title);
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, styles.error]}>
      <View style={styles.iconCircle}>
        <Icon name="video-camera" size={28} color="accent" />
      </View>
      <AppText variant="title" isCentered accessibilityRole="header">
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {intl.formatMessage(messages[`${cause}Detail`])}
      </AppText>
      <Button
        label={intl.formatMessage(commonMessages.retry)}
        onPress={() => dispatch(restartSession())}
        style={styles.button}
      />
    </View>
  );
}

/** Covers the picture while the camera delivers none. */
export function SessionOverlay(): ReactElement | null {
  const intl = useIntl();
  const status = useAppSelector(selectSessionStatus);
  switch (status) {
    case 'running':
      return null;
    case 'unavailable':
      return <SessionError cause="cameraUnavailable" />;
    case 'failed':
      return <SessionError cause="cameraFailed" />;
    case 'starting':
    case 'released':
      return (
        <View
          accessible
          aria-label={intl.formatMessage(messages.cameraStarting)}
          style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ActivityIndicator color={colors.text} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  error: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.surface,
  },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentSurface,
  },
  button: {minWidth: 160, marginTop: spacing.md},
});
