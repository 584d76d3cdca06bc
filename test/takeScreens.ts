import {getFileName} from '../domain/take/takePaths';
import {createFakeDevice} from './fakes/createFakeDevice';
import {suspendCalls} from './fakes/serviceFaults';
import {launchApp, pressControl, recordTake, runAction} from './launchApp';

export const PHOTOS_DENIED = {permissions: {photos: 'denied'}};

/** Passes the gate that the first launch shows without photo access. */
export async function launchCamera(deviceOptions = {}) {
  const app = await launchApp(createFakeDevice(deviceOptions));
  if (app.permissions.statuses.photos !== 'granted') {
    await pressControl('Continue');
  }
  return app;
}

export async function launchWithTake(deviceOptions = {}) {
  const app = await launchCamera(deviceOptions);
  await recordTake(app);
  return app;
}

export async function startTake(app, durationMs = 10_000) {
  await pressControl('Record');
  await runAction(() => app.recorder.captureFor(durationMs));
}

export async function interruptTake(app, reason = 'call') {
  await startTake(app);
  await runAction(() => app.recorder.interrupt(reason));
}

/** Relaunches during a take. `unreadableClipIndexes` are 0 for portrait and 1 for landscape. */
export async function relaunchDuringTake(unreadableClipIndexes = []) {
  const app = await launchApp();
  await startTake(app);
  for (const index of unreadableClipIndexes) {
    const {path} = app.recorder.recordingConfig.clips[index];
    app.fileSystem.writeFile(path, 'garbage');
  }
  return launchApp(app.device);
}

/** Holds every save to Photos until the returned function is called. */
export function suspendSaves({photoLibrary}) {
  const resumeSaves = suspendCalls(photoLibrary, 'saveVideo');
  return () => runAction(resumeSaves);
}

export function getSharedPaths({shareSheet}) {
  return shareSheet.shareFiles.mock.lastCall[0];
}

/** The last part of each shared file name, such as `Portrait.mov`. */
export function getSharedSuffixes(app) {
  return getSharedPaths(app).map(path => getFileName(path).split('_').at(-1));
}
