import {CodedError} from '../../domain/errors';
import {TAKE_INDEX_KEY} from '../../domain/take/takeIndex';

const RECORDER_COMMANDS = [
  'start',
  'pause',
  'resume',
  'stop',
  'getRecorderState',
];

const FILE_METHODS = [
  'getFreeBytes',
  'createDirectory',
  'listDirectory',
  'remove',
];

/** Routes the calls that concern takes through `scheduler`, injects `faults` into them and reports them to `oracle`. */
export function scheduleServices(services, {scheduler, faults, oracle}) {
  const {recorder, fileSystem, keyValueStorage, photoLibrary} = services;

  function consumeFault(name) {
    if (!faults.get(name)) {
      return false;
    }
    faults.set(name, faults.get(name) - 1);
    return true;
  }

  function scheduleMethod(name, method, queueName = null) {
    return (...args) =>
      scheduler.scheduleCall(() => {
        if (consumeFault(name)) {
          throw new CodedError('test/fault', `${name} failed`);
        }
        return method(...args);
      }, queueName);
  }

  const scheduleMethods = (service, names, queueName = null) =>
    Object.fromEntries(
      names.map(name => [name, scheduleMethod(name, service[name], queueName)]),
    );

  function scheduleIndexAccess(name, onSuccess = _text => {}) {
    return (key, text) =>
      key === TAKE_INDEX_KEY
        ? scheduler.scheduleCall(() => {
            if (consumeFault(name)) {
              oracle.recordIndexFault();
              throw new CodedError('test/fault', `${name} failed`);
            }
            onSuccess(text);
            return keyValueStorage[name](key, text);
          })
        : keyValueStorage[name](key, text);
  }

  async function finalizeClip(clip) {
    const code = ['clip/exportFailed', 'storage/full'].find(consumeFault);
    return code
      ? {movie: null, error: {code, message: 'injected fault'}}
      : (await recorder.finalizeTake([clip]))[0];
  }

  const openShares = [];
  let pendingSaveCount = 0;
  const commands = scheduleMethods(recorder, RECORDER_COMMANDS, 'recorder');

  const process = {
    /** The time and the fault count at the tap on a share button, by take id. */
    shareRequests: new Map(),
    hasOpenShare: () => openShares.length > 0,
    closeShareSheet: () => openShares.shift()?.(),
    indexFaultCountAtRecord: 0,
    services: {
      ...services,
      fileSystem: {...fileSystem, ...scheduleMethods(fileSystem, FILE_METHODS)},
      keyValueStorage: {
        ...keyValueStorage,
        getItem: scheduleIndexAccess('getItem'),
        setItem: scheduleIndexAccess('setItem', oracle.recordIndexWrite),
      },
      recorder: {
        ...recorder,
        ...commands,
        ...scheduleMethods(recorder, ['createThumbnail']),
        async start(config) {
          const takeId = config.clips[0].path.split('/').at(-2);
          oracle.checkInvariant(
            keyValueStorage.items.get(TAKE_INDEX_KEY)?.includes(takeId) ||
              oracle.getIndexFaultCount() > process.indexFaultCountAtRecord,
            'a take starts before its index write',
          );
          if (consumeFault('encoder/unsupported')) {
            throw new CodedError('encoder/unsupported', 'injected fault');
          }
          return commands.start(config);
        },
        /** Each clip is a separate call, so that a kill can leave one of them finalized. */
        async finalizeTake(clips) {
          const results = [];
          for (const clip of clips) {
            results.push(
              await scheduleMethod('finalizeTake', finalizeClip)(clip),
            );
          }
          return results;
        },
        onInterrupted: listener =>
          recorder.onInterrupted(event => {
            const isMissed =
              event.reason === 'background' && consumeFault('missedEvent');
            scheduler.addStep(() => isMissed || listener(event), 'events');
          }),
      },
      photoLibrary: {
        ...photoLibrary,
        async saveVideo(path) {
          oracle.checkInvariant(
            ++pendingSaveCount === 1,
            'two saves run at once',
          );
          return scheduleMethod('saveVideo', async () => {
            const assetId = await photoLibrary.saveVideo(path);
            oracle.recordSave(path, assetId);
            return assetId;
          })().finally(() => pendingSaveCount--);
        },
      },
      shareSheet: {
        shareFiles: scheduleMethod('shareFiles', paths => {
          const takeId = paths[0].split('/').at(-2);
          const recordClose = oracle.recordShare(
            paths,
            process.shareRequests.get(takeId),
          );
          return new Promise(resolve =>
            openShares.push(() => {
              recordClose();
              resolve();
            }),
          );
        }),
      },
    },
  };
  return process;
}
