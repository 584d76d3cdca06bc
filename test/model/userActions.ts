import {screenClosed} from '../../store/navigation';
import {selectIsTakeActive} from '../../store/recording/slice';
import {startRecording} from '../../store/recording/thunks';
import {
  selectIsSharing,
  selectLatestTake,
  selectTakesNotInPhotos,
} from '../../store/takes/selectors';
import {shareClips} from '../../store/takes/sharing';
import {setFreeBytes} from '../fakes/serviceFaults';

const ORIENTATION_SETS = [
  ['portrait'],
  ['landscape'],
  ['portrait', 'landscape'],
];

export const pickItem = (items, choice) => items[choice % items.length];

export function pickVisibleTake({select}, choice) {
  const takes = [select(selectLatestTake), ...select(selectTakesNotInPhotos)];
  return pickItem(takes.filter(Boolean), choice);
}

export function tapRecord({dispatch, select, process, oracle}) {
  if (!select(selectIsTakeActive)) {
    process.indexFaultCountAtRecord = oracle.getIndexFaultCount();
  }
  dispatch(startRecording());
}

export async function isCapturing(recorder) {
  return (await recorder.getRecorderState()).recordingState === 'recording';
}

export async function captureFrames({recorder, oracle, advanceTime}, choice) {
  if (await isCapturing(recorder)) {
    recorder.captureFor(pickItem([1000, 10_000, 90_000], choice));
    recorder.recordingConfig.clips.forEach(({path}) =>
      oracle.recordCapture(path),
    );
  }
  await advanceTime(1000);
}

export async function startTake(simulation, choice) {
  tapRecord(simulation);
  await simulation.runAllSteps();
  await captureFrames(simulation, choice);
}

export function tapShare(simulation, choice) {
  const {dispatch, select, process, oracle} = simulation;
  const take = pickVisibleTake(simulation, choice);
  if (take && !select(selectIsSharing, take.id)) {
    process.shareRequests.set(take.id, {
      requestedAtMs: Date.now(),
      indexFaultCount: oracle.getIndexFaultCount(),
    });
  }
  dispatch(shareClips(take?.id, pickItem(ORIENTATION_SETS, choice)));
}

export function tapRecordOnFullDisk(simulation) {
  setFreeBytes(simulation.device.fileSystem, 499e6);
  tapRecord(simulation);
}

export function closeScreens({dispatch}) {
  for (const name of ['LatestTake', 'Recovery']) {
    dispatch(screenClosed(name));
  }
}
