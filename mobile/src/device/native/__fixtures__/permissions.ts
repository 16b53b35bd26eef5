import { type PermissionResponse, PermissionStatus } from 'expo';

function answer(status: PermissionStatus, canAskAgain: boolean): PermissionResponse {
  return { status, canAskAgain, granted: status === PermissionStatus.GRANTED, expires: 'never' };
}

export const GRANTED = answer(PermissionStatus.GRANTED, true);
export const REFUSED = answer(PermissionStatus.DENIED, false);
export const NEVER_ASKED = answer(PermissionStatus.UNDETERMINED, true);
export const NEVER_ASKED_ON_ANDROID_13 = answer(PermissionStatus.DENIED, true);
