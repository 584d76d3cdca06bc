import {CodedError} from '../../domain/errors';
import type {Services} from '../../services/Services';

/** `service.method`, such as `recorder.start`. */
export type CallName = {
  [
    Name in keyof Services
  ]: `${Name}.${keyof NonNullable<Services[Name]> & string}`;
}[keyof Services];

export type CallOverrides = {
  /** Rejects each later call with `code`. */
  failCall(name: CallName, code: string): void;
  /** Leaves each later call pending. */
  suspendCall(name: CallName): void;
  /** Resolves each later call with `result`. */
  stubCall(name: CallName, result: unknown): void;
  restoreCall(name: CallName): void;
};

export function createCallOverrides(services: Services): CallOverrides {
  const originals = new Map<CallName, unknown>();

  function replaceMethod(name: CallName, method: unknown): void {
    const [serviceName, methodName] = name.split('.') as [
      keyof Services,
      string,
    ];
    const service = services[serviceName] as Record<string, unknown>;
    originals.set(name, originals.get(name) ?? service[methodName]);
    service[methodName] = method;
  }

  return {
    failCall: (name, code) =>
      replaceMethod(name, () =>
        Promise.reject(new CodedError(code, `${name} is set to fail`)),
      ),
    suspendCall: name => replaceMethod(name, () => new Promise(() => {})),
    stubCall: (name, result) => replaceMethod(name, async () => result),
    restoreCall: name => replaceMethod(name, originals.get(name)),
  };
}
