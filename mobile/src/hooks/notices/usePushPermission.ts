import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../../device/context';
import type { Permission } from '../../device/permission';

/** Read again whenever the app returns to the front, as it does from the system's settings. */
export function usePushPermission(): UseQueryResult<Permission> {
  const { push } = useDevice();
  return useQuery({ queryKey: ['pushPermission'], queryFn: () => push.getPermission() });
}
