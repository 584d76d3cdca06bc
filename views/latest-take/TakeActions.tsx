import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {takeMessages} from '../../components/take/messages';
import {useDiscardPrompt} from '../../components/take/useDiscardPrompt';
import {hasLocalFile} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {spacing} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import type {SaveStatus} from '../../store/takes/selectors';
import {openInPhotos} from '../../store/takes/sharing';
import {saveTake} from '../../store/takes/thunks';
import {messages} from './messages';
import {ShareButtons} from './ShareButtons';

type Props = {take: Take; status: SaveStatus};

export function TakeActions({take, status}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {requestDiscard, prompt} = useDiscardPrompt(take.id);
  if (prompt) {
    return prompt;
  }
  const isSaving = status === 'saving';
  return (
    <>
      <ShareButtons take={take} />
      {status === 'saved' ? (
        <Button
          variant={take.clips.some(hasLocalFile) ? 'link' : 'primary'}
          label={intl.formatMessage(messages.openInPhotos)}
          onPress={() => dispatch(openInPhotos(take.id))}
        />
      ) : (
        <View style={styles.row}>
          {status !== 'unreadable' && (
            <Button
              variant="link"
              label={intl.formatMessage(
                isSaving ? takeMessages.saving : messages.saveToPhotos,
              )}
              isBusy={isSaving}
              onPress={() => dispatch(saveTake(take.id))}
              style={styles.button}
            />
          )}
          {!isSaving && (
            <Button
              variant="destructiveLink"
              label={intl.formatMessage(takeMessages.discard)}
              onPress={requestDiscard}
              style={styles.button}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 0},
});
