import {errorCodes, isErrorWithCode} from '@react-native-documents/picker';

/** A rejection handler: returns null when the user cancelled, and rethrows any other `error`. */
export function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}
