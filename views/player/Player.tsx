import {useState, type ReactElement} from 'react';
import {useAutoClose} from '../../components/take/useAutoClose';
import {useClipUris} from '../../components/take/useClipUris';
import {getClip, hasLocalFile} from '../../domain/take/takeQueries';
import type {ScreenParams} from '../../services/Navigator';
import {useAppSelector} from '../../store/hooks';
import {selectTakeById} from '../../store/takes/selectors';
import {ClipPlayer} from './ClipPlayer';

export function Player({
  takeId,
  orientation: initialOrientation,
}: ScreenParams['Player']): ReactElement | null {
  const take = useAppSelector(state => selectTakeById(state, takeId));
  const [orientation, setOrientation] = useState(initialOrientation);
  const clip = take && getClip(take, orientation);
  const {videoUri} = useClipUris(clip);
  useAutoClose(videoUri === null);
  if (!clip || videoUri === null) {
    return null;
  }
  return (
    <ClipPlayer
      clip={clip}
      uri={videoUri}
      hasBothClips={take.clips.every(hasLocalFile)}
      onSelect={setOrientation}
    />
  );
}
