import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {messages as commonMessages} from '../../components/messages';
import {formatSaveAdvice} from '../../components/take/takeFormatters';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {openScreen, selectIsScreenOpen} from '../../store/navigation';
import {
  selectTakesNotInPhotos,
  selectTotalBytesToFree,
  selectUnsavedStatus,
} from '../../store/takes/selectors';
import {saveAllTakes} from '../../store/takes/thunks';
import {messages, templates} from './messages';

/** Stays until every take is in Photos or discarded. */
export function UnsavedTakesBanner(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => selectTakesNotInPhotos(state).length);
  const status = useAppSelector(selectUnsavedStatus);
  const bytesToFree = useAppSelector(selectTotalBytesToFree);
  const isRecoveryOpen = useAppSelector(state =>
    selectIsScreenOpen(state, 'Recovery'),
  );
  const openList = (): Promise<void> =>
    dispatch(openScreen({name: 'UnsavedTakes', params: {}}));
  if (status !== null) {
    return (
      <Banner
        title={intl.formatMessage(templates.unsavedCount, {count})}
        detail={formatSaveAdvice(intl, status, bytesToFree)}
        onPress={openList}
        action={{
          label: intl.formatMessage(commonMessages.retry),
          isBusy: status === 'saving',
          onPress: () => dispatch(saveAllTakes()),
        }}
      />
    );
  }
  return count === 0 || isRecoveryOpen ? null : (
    <Banner
      title={intl.formatMessage(templates.interruptedCount, {count})}
      detail={intl.formatMessage(messages.reviewDetail)}
      onPress={openList}
      action={{
        label: intl.formatMessage(messages.review),
        onPress: () => dispatch(openScreen({name: 'Recovery', params: {}})),
      }}
    />
  );
}
