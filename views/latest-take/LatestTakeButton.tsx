import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {FadeInView} from '../../components/FadeInView';
import {ThumbnailPair} from '../../components/take/ThumbnailPair';
import {Touchable} from '../../components/Touchable';
import {useAnnouncement} from '../../components/useAnnouncement';
import {colors} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {openScreen} from '../../store/navigation';
import {selectRecordingStatus} from '../../store/recording/slice';
import {
  selectIsNewTakeSaving,
  selectLatestTake,
} from '../../store/takes/selectors';
import {messages} from './messages';

export function LatestTakeButton(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const take = useAppSelector(selectLatestTake);
  const isSaving = useAppSelector(selectIsNewTakeSaving);
  const isStopping = useAppSelector(selectRecordingStatus) === 'stopping';
  const shownTake = isSaving ? null : take;
  const savingText = intl.formatMessage(messages.savingTitle);
  const emptyHint = isSaving
    ? savingText
    : intl.formatMessage(messages.emptyTitle);
  // The end of the recording is announced first.
  useAnnouncement(isSaving && !isStopping ? savingText : null);
  return (
    <Touchable
      aria-label={intl.formatMessage(messages.title)}
      aria-busy={isSaving}
      accessibilityHint={shownTake ? undefined : emptyHint}
      onPress={() =>
        dispatch(
          openScreen({
            name: 'LatestTake',
            params: {takeId: shownTake?.id ?? null},
          }),
        )
      }
      style={styles.button}>
      <FadeInView key={shownTake?.id}>
        <ThumbnailPair take={shownTake} />
      </FadeInView>
      {isSaving && (
        <View aria-hidden style={styles.spinner}>
          <ActivityIndicator color={colors.text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start'},
  spinner: {position: 'absolute', inset: 0, justifyContent: 'center'},
});
