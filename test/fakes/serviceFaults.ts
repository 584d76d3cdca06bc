import {CodedError} from '../../domain/errors';
import {TAKE_INDEX_KEY} from '../../domain/take/takeIndex';
import {createDeferred} from '../createDeferred';

export const isIndexKey = key => key === TAKE_INDEX_KEY;

/** Makes the calls of `service[name]` that `isAffected` accepts reject with `code`. Returns the function that ends this. */
export function rejectCalls(
  service,
  name,
  code = 'test/fault',
  isAffected = (..._args) => true,
) {
  const method = service[name];
  service[name] = (...args) =>
    isAffected(...args)
      ? Promise.reject(new CodedError(code, `${name} failed`))
      : method(...args);
  return () => {
    service[name] = method;
  };
}

/** Delays the calls of `service[name]` that `isAffected` accepts until the returned function is called. */
export function suspendCalls(service, name, isAffected = (..._args) => true) {
  const method = service[name];
  const {promise: resumption, resolve: resumeCalls} = createDeferred();
  service[name] = (...args) =>
    isAffected(...args)
      ? resumption.then(() => method(...args))
      : method(...args);
  return resumeCalls;
}

/** Makes finalization report `code` for every clip. Returns the function that ends this. */
export function failFinalization(recorder, code) {
  const {finalizeTake} = recorder;
  recorder.finalizeTake = async clips =>
    clips.map(() => ({movie: null, error: {code}}));
  return () => {
    recorder.finalizeTake = finalizeTake;
  };
}

export function setFreeBytes(fileSystem, freeBytes) {
  fileSystem.capacityBytes += freeBytes - fileSystem.countFreeBytes();
}
