import {rejectCalls} from '../../test/fakes/serviceFaults';
import {launchStoreWithTake} from '../../test/launchStore';
import {openInPhotos, shareClips} from './sharing';

test('a share sends the requested clip', async () => {
  const {app, takeId} = await launchStoreWithTake();
  await app.run(shareClips(takeId, ['landscape']));
  expect(app.shareSheet.shareFiles.mock.calls).toEqual([
    [[app.photoLibrary.assets[1].path]],
  ]);
});

test('a rejected share is reported', async () => {
  const {app, takeId} = await launchStoreWithTake();
  rejectCalls(app.shareSheet, 'shareFiles');
  await app.run(shareClips(takeId));
  expect(app.getToastCode()).toBe('takes/shareFailed');
});

test('Photos opens at the first asset', async () => {
  const {app, takeId} = await launchStoreWithTake();
  await app.run(openInPhotos(takeId));
  expect(app.photoLibrary.openGallery).toHaveBeenCalledWith('asset-1');
});

test('Photos does not open during a take', async () => {
  const {app, takeId} = await launchStoreWithTake();
  await app.startTake();
  await app.run(openInPhotos(takeId));
  expect(app.photoLibrary.openGallery).not.toHaveBeenCalled();
});
