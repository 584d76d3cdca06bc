import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSaveStatus} from '../../store/takes/selectors';
import {discardTake} from '../../store/takes/thunks';
import {Button} from '../Button';
import {FadeInView} from '../FadeInView';
import {useBackHandler} from '../screenContext';
import {MessagePanel} from './MessagePanel';
import {takeMessages} from './messages';

type DiscardPrompt = {
  requestDiscard(): void;
  /** Replaces the take's actions until it is answered. */
  prompt: ReactElement | null;
};

/** "Keep it" is at the bottom of a column or the right of a row. Put Discard there too, so that a double tap deletes nothing. */
export function useDiscardPrompt(
  takeId: string | null,
  buttonLayout: 'column' | 'row' = 'column',
): DiscardPrompt {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const [promptTakeId, setPromptTakeId] = useState<string | null>(null);
  const status = useAppSelector(state =>
    takeId === null ? null : selectSaveStatus(state, takeId),
  );
  // A save can resume by itself while the question is open.
  const isOpen =
    takeId !== null &&
    promptTakeId === takeId &&
    status !== 'saving' &&
    status !== 'saved';
  const closePrompt = (): void => setPromptTakeId(null);
  useBackHandler(isOpen, closePrompt);
  const isRow = buttonLayout === 'row';
  const prompt = isOpen ? (
    <FadeInView style={styles.prompt}>
      <MessagePanel
        title={intl.formatMessage(takeMessages.discardQuestion)}
        detail={intl.formatMessage(takeMessages.discardWarning)}
      />
      <View style={[styles.buttons, {flexDirection: buttonLayout}]}>
        <Button
          variant="destructive"
          label={intl.formatMessage(takeMessages.confirmDiscard)}
          onPress={() => dispatch(discardTake(takeId))}
          style={isRow && styles.rowButton}
        />
        <Button
          variant={isRow ? 'secondary' : 'plain'}
          label={intl.formatMessage(takeMessages.keep)}
          onPress={closePrompt}
          style={isRow && styles.rowButton}
        />
      </View>
    </FadeInView>
  ) : null;
  return {
    requestDiscard: () => setPromptTakeId(takeId),
    prompt,
  };
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.lg},
  buttons: {gap: spacing.sm},
  rowButton: {flex: 1, paddingHorizontal: spacing.xs},
});
