import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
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

export function useDiscardPrompt(takeId: string): DiscardPrompt {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const [promptTakeId, setPromptTakeId] = useState<string | null>(null);
  const status = useAppSelector(state => selectSaveStatus(state, takeId));
  // A save can resume by itself while the question is open.
  const isOpen =
    promptTakeId === takeId && status !== 'saving' && status !== 'saved';
  const closePrompt = (): void => setPromptTakeId(null);
  useBackHandler(isOpen, closePrompt);
  // "Keep it" is last, where the Discard button was, so that a double tap deletes nothing.
  const prompt = (
    <FadeInView style={styles.prompt}>
      <MessagePanel
        title={intl.formatMessage(takeMessages.discardQuestion)}
        detail={intl.formatMessage(takeMessages.discardWarning)}
      />
      <Button
        variant="destructive"
        label={intl.formatMessage(takeMessages.confirmDiscard)}
        onPress={() => dispatch(discardTake(takeId))}
        style={styles.confirmButton}
      />
      <Button
        variant="plain"
        label={intl.formatMessage(takeMessages.keep)}
        onPress={closePrompt}
      />
    </FadeInView>
  );
  return {
    requestDiscard: () => setPromptTakeId(takeId),
    prompt: isOpen ? prompt : null,
  };
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.sm},
  confirmButton: {marginTop: spacing.sm},
});
