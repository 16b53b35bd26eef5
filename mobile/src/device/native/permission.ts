import { type PermissionResponse, PermissionStatus } from 'expo';
import type { Permission } from '../permission';

/** Android 13 calls notifications denied before it has ever asked, so `canAskAgain` decides. */
export function toPermission({ status, granted, canAskAgain }: PermissionResponse): Permission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}
