import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {useCloseScreen} from '../../components/screenContext';
import {takeMessages} from '../../components/take/messages';
import type {Take} from '../../domain/take/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSaveStatus} from '../../store/takes/selectors';
import {saveTake} from '../../store/takes/thunks';
import {messages} from './messages';

type Props = {take: Take; onDiscard(): void};

export function RecoveryActions({take, onDiscard}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const isSaving = useAppSelector(
    state => selectSaveStatus(state, take.id) === 'saving',
  );
  return (
    <>
      {take.state === 'failed' ? (
        <Button
          variant="secondary"
          label={intl.formatMessage(messages.later)}
          onPress={closeScreen}
        />
      ) : (
        <Button
          label={intl.formatMessage(
            isSaving ? takeMessages.saving : messages.save,
          )}
          isBusy={isSaving}
          onPress={() => dispatch(saveTake(take.id))}
        />
      )}
      <Button
        variant="destructiveLink"
        label={intl.formatMessage(takeMessages.discard)}
        isDisabled={isSaving}
        onPress={onDiscard}
      />
    </>
  );
}
