import {useState, type ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {Sheet} from '../../components/Sheet';
import {SaveStatusLine} from '../../components/take/SaveStatusLine';
import {formatTakeTime} from '../../components/take/takeFormatters';
import {useAutoClose} from '../../components/take/useAutoClose';
import {isAwaitingRecovery} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import type {ScreenParams} from '../../services/Navigator';
import {useAppSelector} from '../../store/hooks';
import {
  selectIsNewTakeSaving,
  selectLatestTake,
  selectSaveStatus,
  selectTakeById,
} from '../../store/takes/selectors';
import {messages} from './messages';
import {NoTake} from './NoTake';
import {TakeActions} from './TakeActions';
import {TakeDetails} from './TakeDetails';

function getTitle(take: Take, latestTake: Take | null): MessageDescriptor {
  if (isAwaitingRecovery(take)) {
    return messages.unsavedTitle;
  }
  return take.id === latestTake?.id ? messages.title : messages.earlierTitle;
}

/** Shows the take `takeId`, or without one the next Latest Take, and keeps it when a newer take arrives. */
export function LatestTake({takeId}: ScreenParams['LatestTake']): ReactElement {
  const intl = useIntl();
  const latestTake = useAppSelector(selectLatestTake);
  const isNewTakeSaving = useAppSelector(selectIsNewTakeSaving);
  const [shownTakeId, setShownTakeId] = useState(takeId);
  if (shownTakeId === null && latestTake && !isNewTakeSaving) {
    setShownTakeId(latestTake.id);
  }
  const take = useAppSelector(state => selectTakeById(state, shownTakeId));
  const status = useAppSelector(
    state => take && selectSaveStatus(state, take.id),
  );
  useAutoClose(shownTakeId !== null && !take);

  if (!take || !status) {
    return (
      <Sheet title={intl.formatMessage(messages.title)}>
        {shownTakeId === null && <NoTake isSaving={isNewTakeSaving} />}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={intl.formatMessage(getTitle(take, latestTake))}
      subtitle={
        <SaveStatusLine status={status} detail={formatTakeTime(intl, take)} />
      }
      footer={<TakeActions take={take} status={status} />}>
      <TakeDetails take={take} status={status} />
    </Sheet>
  );
}
