import {createAppStore} from '../store/store';
import {createFakeServices} from './fakes/createFakeServices';

/**
 * Creates the services and the store of one process on `device`, with fake timers.
 * Calling it again with the same device stands for a killed process and a relaunch.
 */
export function startProcess(device, prepareServices = _services => {}) {
  jest.useFakeTimers({now: Date.now()});
  const services = createFakeServices(device);
  prepareServices(services);
  return {services, store: createAppStore(services)};
}
