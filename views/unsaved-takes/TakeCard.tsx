import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {saveStatusMessages, takeMessages} from '../../components/take/messages';
import {SaveStatusLine} from '../../components/take/SaveStatusLine';
import {
  formatTakeExtent,
  formatTakeTime,
} from '../../components/take/takeFormatters';
import {ThumbnailPair} from '../../components/take/ThumbnailPair';
import {useDiscardPrompt} from '../../components/take/useDiscardPrompt';
import {Touchable} from '../../components/Touchable';
import {hasLocalFile} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {joinDetails} from '../../helpers/formatters';
import {colors, radii, spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {openScreen} from '../../store/navigation';
import {selectSaveStatus} from '../../store/takes/selectors';
import {shareClips} from '../../store/takes/sharing';
import {saveTake} from '../../store/takes/thunks';
import {messages} from './messages';

type Props = {take: Take};

export const TakeCard = memo(function TakeCardContent({
  take,
}: Props): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectSaveStatus(state, take.id));
  const {requestDiscard, prompt} = useDiscardPrompt(take.id, 'row');
  if (status === null) {
    return null;
  }
  const time = formatTakeTime(intl, take);
  const extent = formatTakeExtent(take);
  const statusText = intl.formatMessage(saveStatusMessages[status]);
  const actionProps = {accessibilityHint: time, style: styles.action};
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={joinDetails(time, extent, statusText)}
        accessibilityHint={intl.formatMessage(messages.open)}
        onPress={() =>
          dispatch(openScreen({name: 'LatestTake', params: {takeId: take.id}}))
        }
        style={styles.summary}>
        <ThumbnailPair take={take} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{time}</AppText>
          <AppText variant="caption" color="textSecondary">
            {extent}
          </AppText>
          {/* The sheet's title already says what a plain unsaved take is. */}
          {(status === 'saving' || take.state !== 'savedLocalOnly') && (
            <SaveStatusLine status={status} />
          )}
        </View>
        <Icon name="right" size={14} color="textSecondary" />
      </Touchable>
      {prompt ? (
        <View style={[styles.footer, styles.prompt]}>{prompt}</View>
      ) : (
        <View style={[styles.footer, styles.actions]}>
          <Button
            variant="link"
            label={intl.formatMessage(messages.save)}
            isBusy={status === 'saving'}
            isDisabled={status === 'unreadable'}
            onPress={() => dispatch(saveTake(take.id))}
            {...actionProps}
          />
          <Button
            variant="plain"
            label={intl.formatMessage(messages.share)}
            isDisabled={!take.clips.some(hasLocalFile)}
            onPress={() => dispatch(shareClips(take.id))}
            {...actionProps}
          />
          <Button
            variant="destructiveLink"
            label={intl.formatMessage(takeMessages.discard)}
            isDisabled={status === 'saving'}
            onPress={requestDiscard}
            {...actionProps}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, backgroundColor: colors.surfaceRaised},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: {flex: 1, gap: 1},
  footer: {borderTopWidth: 1, borderTopColor: colors.separator},
  prompt: {padding: spacing.md},
  actions: {flexDirection: 'row'},
  action: {flex: 1, paddingHorizontal: 0},
});
