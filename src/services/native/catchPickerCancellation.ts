import { errorCodes } from '@react-native-documents/picker';

import { hasErrorCode } from './hasErrorCode';

/** The documents picker rejects when the user cancels. This resolves null instead. */
export async function catchPickerCancellation<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}
