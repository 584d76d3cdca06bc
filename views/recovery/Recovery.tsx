import {useState, type ReactElement} from 'react';
import {Sheet} from '../../components/Sheet';
import {useAutoClose} from '../../components/take/useAutoClose';
import {useDiscardPrompt} from '../../components/take/useDiscardPrompt';
import {useAppSelector} from '../../store/hooks';
import {selectRecoveryTakes} from '../../store/takes/selectors';
import {RecoveredTake} from './RecoveredTake';
import {RecoveryActions} from './RecoveryActions';
import {TakePager} from './TakePager';

/** Offers the interrupted takes one at a time, and closes when none is left. */
export function Recovery(): ReactElement | null {
  const takes = useAppSelector(selectRecoveryTakes);
  const [selectedTakeId, setSelectedTakeId] = useState(takes[0]?.id);
  const take = takes.find(({id}) => id === selectedTakeId) ?? takes[0];
  const {requestDiscard, prompt} = useDiscardPrompt(take?.id ?? null);
  useAutoClose(!take);
  if (!take) {
    return null;
  }
  return (
    <Sheet
      footer={
        prompt ?? <RecoveryActions take={take} onDiscard={requestDiscard} />
      }>
      <RecoveredTake take={take} hasExplanation={!prompt} />
      {takes.length > 1 && !prompt && (
        <TakePager
          index={takes.indexOf(take)}
          count={takes.length}
          onSelect={index => setSelectedTakeId(takes[index]?.id)}
        />
      )}
    </Sheet>
  );
}
