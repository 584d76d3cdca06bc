import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {messages as commonMessages} from '../../components/messages';
import {useCloseScreen} from '../../components/screenContext';
import {Sheet} from '../../components/Sheet';
import type {LutInput} from '../../domain/lut/importedLut';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {importLut} from '../../store/lut/importLut';
import {selectImportedLuts, selectLutDialog} from '../../store/lut/selectors';
import {lutInputConfirmed} from '../../store/lut/slice';
import {removeLut} from '../../store/lut/thunks';
import {FailureNotice} from './FailureNotice';
import {ImportProgress} from './ImportProgress';
import {InputChoice} from './InputChoice';
import {messages} from './messages';
import {SubjectCard} from './SubjectCard';

/** Each step returns a `Sheet` at the same position, so that the sheet stays mounted between steps. */
export function LutImport(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const dialog = useAppSelector(selectLutDialog);
  const importedLuts = useAppSelector(selectImportedLuts);
  const [input, setInput] = useState<LutInput>('log');
  const cancelLabel = intl.formatMessage(commonMessages.cancel);
  const cancelButton = (
    <Button label={cancelLabel} variant="secondary" onPress={closeScreen} />
  );

  switch (dialog?.step) {
    case undefined:
      return null;
    case 'chooseInput':
      return (
        <Sheet
          title={intl.formatMessage(messages.title)}
          footer={
            <Button
              label={intl.formatMessage(messages.import)}
              onPress={() => dispatch(lutInputConfirmed(input))}
            />
          }>
          <SubjectCard name={dialog.name} />
          <InputChoice value={input} onSelect={setInput} />
        </Sheet>
      );
    case 'importing':
      return (
        <Sheet title={intl.formatMessage(messages.title)} footer={cancelButton}>
          <SubjectCard name={dialog.name}>
            <ImportProgress progress={dialog.progress} />
          </SubjectCard>
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet
          title={intl.formatMessage(messages.failedTitle)}
          footer={
            <Button
              label={intl.formatMessage(messages.chooseAnother)}
              onPress={() => dispatch(importLut())}
            />
          }>
          <SubjectCard name={dialog.name}>
            <FailureNotice failure={dialog.failure} />
          </SubjectCard>
          <AppText variant="caption" color="textSecondary">
            {intl.formatMessage(
              dialog.failure.lineNumber === null
                ? messages.unchanged
                : messages.exportAdvice,
            )}
          </AppText>
        </Sheet>
      );
    case 'confirmRemoval':
      return (
        <Sheet
          title={intl.formatMessage(messages.removeTitle)}
          footer={
            <>
              <Button
                label={intl.formatMessage(messages.remove)}
                variant="destructive"
                onPress={() => dispatch(removeLut(dialog.lutId))}
              />
              {cancelButton}
            </>
          }>
          <SubjectCard
            name={dialog.name}
            thumbnailPalette={
              importedLuts.find(({id}) => id === dialog.lutId)?.thumbnailPalette
            }
          />
          <AppText color="textSecondary">
            {intl.formatMessage(messages.removeDetail)}
          </AppText>
        </Sheet>
      );
  }
}
