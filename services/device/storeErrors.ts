import {ErrorCode, parseErrorStringToJsonObj} from 'react-native-iap';
import {CodedError} from '../../domain/errors';

const UNREACHABLE_CODES: string[] = [
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

/** Some calls of react-native-iap reject with the code as a property, and others with JSON in the message. */
export function getStoreErrorCode(error: unknown): string {
  return parseErrorStringToJsonObj(error).code;
}

function getBillingCode(storeCode: string): string {
  if (storeCode === ErrorCode.UserCancelled) {
    return 'billing/cancelled';
  }
  return UNREACHABLE_CODES.includes(storeCode)
    ? 'billing/unreachable'
    : 'billing/refused';
}

export function convertStoreError(error: unknown): CodedError {
  if (error instanceof CodedError) {
    return error;
  }
  const {code, message} = parseErrorStringToJsonObj(error);
  return new CodedError(
    getBillingCode(code),
    `Store error ${code}: ${message}`,
  );
}
