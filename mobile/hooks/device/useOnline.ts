import { useAppSelector } from './useAppStore';

/** Whether the server answers. It recovers by itself. */
export function useOnline(): boolean {
  return useAppSelector((state) => state.connectivity.online);
}
